import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { HomeRow } from '../../types/catalogue';
import { PosterRail } from '../title/PosterRail';

export const HomeRail = memo(function MemoizedHomeRail({
  row: { id, heading, items },
}: {
  row: HomeRow;
}) {
  const navigation = useNavigation();

  return (
    <PosterRail
      heading={heading}
      titles={items}
      onSeeAll={() => navigation.navigate('HomeRow', { rowId: id, heading })}
    />
  );
});
