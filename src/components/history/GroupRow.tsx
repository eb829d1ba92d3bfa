import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { PlannedGroup } from '../../domain/history/groupPlan';
import { joinMeta } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { ReferencePoster } from '../library/ReferencePoster';
import { Poster } from '../title/Poster';
import { RowText } from './RowText';

const POSTER_WIDTH = 32;
/** Below this window width, at normal text size, the match or the button goes under the text. */
const MIN_WINDOW_WIDTH_FOR_COLUMNS = 300;

interface GroupRowProps {
  planned: PlannedGroup;
  onSearch: () => void;
}

/** Names what differs from the row's own text. */
function formatMatch({ group: { query }, reference }: PlannedGroup): string {
  return joinMeta([
    reference.name === query.name ? null : reference.name,
    reference.year === query.year ? null : reference.year,
  ]);
}

/** A matched or an unmatched group of the review. Either can be attached to a title by search. */
export function GroupRow({ planned, onSearch }: GroupRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WINDOW_WIDTH_FOR_COLUMNS;
  const { group, title, reference } = planned;
  const rowStyle = [styles.row, isStacked && styles.stackedRow];
  const content = (
    <View style={[styles.content, !isStacked && styles.column]}>
      {title ? (
        <Poster title={title} width={POSTER_WIDTH} radius={radii.badge} />
      ) : (
        <ReferencePoster title={reference} width={POSTER_WIDTH} />
      )}
      <RowText planned={planned} />
    </View>
  );

  if (reference.id === null) {
    return (
      <View testID="import-row" style={rowStyle}>
        {content}
        <Button
          label="Find it"
          accessibilityLabel={`Find ${group.query.name}`}
          icon={Search}
          variant="tinted"
          size="compact"
          onPress={() => onSearch()}
        />
      </View>
    );
  }
  return (
    <ScalePressable
      testID="import-row"
      accessibilityHint="Changes the match"
      onPress={() => onSearch()}
      style={rowStyle}
    >
      {content}
      <View style={[styles.match, !isStacked && styles.matchColumn]}>
        <AppText
          variant="captionSmall"
          color="textBody"
          align="right"
          style={styles.matchName}
        >
          {formatMatch(planned)}
        </AppText>
        <Icon icon={CircleCheck} size={18} color="success" />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  matchColumn: { maxWidth: '36%' },
  matchName: { flexShrink: 1 },
});
