import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { SessionFilters } from '../../types/sessionFilters';
import { StateView } from '../common/StateView';

export function NothingFitsView({
  filters,
  onChangeFilters,
}: {
  filters: SessionFilters;
  onChangeFilters: () => void;
}) {
  return (
    <StateView
      illustration={SearchX}
      title="Nothing fits all of that"
      message={
        filters.viewerAge === undefined
          ? 'There’s nothing unseen on your platforms for those choices. Try loosening one.'
          : 'We only suggest what we know suits your youngest viewer. Try loosening another choice.'
      }
      action={{
        label: 'Change filters',
        icon: SlidersHorizontal,
        onPress: () => onChangeFilters(),
      }}
    />
  );
}
