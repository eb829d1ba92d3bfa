import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useHomeRowTitles } from '../api/home';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { PagedPosterGrid } from '../components/title/PagedPosterGrid';
import { spacing } from '../constants/theme';
import { useVerifyTitle } from '../hooks/useVerifyTitle';
import type { RootScreenProps } from '../routes/types';

export function HomeRowScreen({
  route,
  navigation,
}: RootScreenProps<'HomeRow'>) {
  const { query, titles: rowTitles } = useHomeRowTitles(route.params.rowId);
  const verifyTitle = useVerifyTitle();
  const titles = useMemo(
    () => rowTitles.filter(verifyTitle),
    [rowTitles, verifyTitle],
  );

  return (
    <Screen>
      <ScreenHeader
        title={route.params.heading}
        maxTitleLines={2}
        onBack={navigation.goBack}
        style={styles.header}
      />
      <PagedPosterGrid
        query={query}
        titles={titles}
        emptyView={
          <StateView
            illustration={CircleCheck}
            title="You’re all caught up"
            message="There’s nothing left in this row that you haven’t seen."
            action={{
              label: 'Back to Home',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
});
