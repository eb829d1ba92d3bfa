import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fonts, spacing } from '../../constants/theme';
import {
  BROWSE_SORTS,
  browseSortSetting,
  hideSeenSetting,
} from '../../store/browse/browseSettings';
import { useSession } from '../../store/session/useSession';
import { useSetting } from '../../store/session/useSetting';
import { reportSaveFailure } from '../../store/toast';
import { AppText } from '../common/AppText';
import { FilterChip } from '../common/FilterChip';
import { SortChip } from '../library/SortChip';

interface BrowseToolbarProps {
  /** Absent while the results load. */
  countText: string | undefined;
  /** Where the titles are, such as "on your platforms". */
  scopeText: string;
}

/** Below this window width, at normal text size, the count has a line of its own. */
const MIN_WINDOW_WIDTH_FOR_ROW = 380;

export function BrowseToolbar({ countText, scopeText }: BrowseToolbarProps) {
  const session = useSession();
  const hidesSeen = useSetting(hideSeenSetting);
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ROW;

  function toggleHideSeen() {
    void reportSaveFailure(
      session,
      session.settings.setValue(hideSeenSetting, !hidesSeen),
    );
  }

  return (
    <View style={[styles.toolbar, isRow && styles.row]}>
      <AppText
        variant="captionSmall"
        color="textSecondary"
        style={isRow && styles.rowText}
      >
        <AppText variant="caption" style={styles.count}>
          {countText ?? 'Counting'}
        </AppText>
        {isRow ? '\n' : ' '}
        {scopeText}
      </AppText>
      <View style={styles.chips}>
        <SortChip setting={browseSortSetting} sorts={BROWSE_SORTS} />
        <FilterChip
          role="checkbox"
          aria-checked={hidesSeen}
          label="Hide seen"
          isSelected={hidesSeen}
          leadingIcon={hidesSeen ? Check : EyeOff}
          onPress={toggleHideSeen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowText: { flex: 1 },
  count: { fontFamily: fonts.semiBold },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
