import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getTitleKey } from '../../domain/library/titleReference';
import { useLibrary } from '../../hooks/useLibrary';
import { useToday } from '../../store/session/useToday';
import type { Viewing } from '../../types/library';
import { FilterChip } from '../common/FilterChip';
import { formatViewingDate } from '../library/viewingText';

interface ViewingChipsProps {
  viewing: Viewing;
  onSelect: (viewing: Viewing) => void;
}

/** Switches the rating sheet between the viewings of a title that has no page of its own. */
export function ViewingChips({ viewing, onSelect }: ViewingChipsProps) {
  const viewings = useLibrary(
    ({ unmatched }) =>
      unmatched.watched.get(getTitleKey(viewing.title))?.viewings,
  );
  const today = useToday();

  if (!viewings || viewings.length < 2) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {viewings.map(other => (
        <FilterChip
          key={other.id}
          label={formatViewingDate(other, today)}
          isOnSheet
          isSelected={other.id === viewing.id}
          onPress={() => onSelect(other)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
