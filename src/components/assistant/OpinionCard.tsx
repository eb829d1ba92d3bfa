import Armchair from 'lucide-react-native/icons/armchair';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, sizes, spacing } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import type { Opinion } from '../../types/conversation';
import { capitalizeText } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { WatchButton } from '../title/WatchButton';
import { CardActions } from './CardActions';
import { OpinionHeader } from './OpinionHeader';
import { SubjectStatus } from './SubjectLink';

const ROWS = [
  {
    field: 'strength',
    label: 'What’s great',
    icon: ThumbsUp,
    color: 'success',
  },
  {
    field: 'reservation',
    label: 'The catch',
    icon: TriangleAlert,
    color: 'rating',
  },
  { field: 'audience', label: 'Best for', icon: Armchair, color: 'playerTwo' },
] as const;
const TILE_ALPHA_HEX = '24';

function formatSentence(text: string): string {
  return capitalizeText(/[.!?…”]$/.test(text) ? text : `${text}.`);
}

interface OpinionCardProps {
  title: Title;
  opinion: Opinion;
  /** When false, the title's status replaces the Watch button. */
  isVerified: boolean;
}

export function OpinionCard({ title, opinion, isVerified }: OpinionCardProps) {
  return (
    <Card testID="opinion-card" style={styles.card}>
      <OpinionHeader title={title} verdict={opinion.verdict} />
      <View style={styles.body}>
        <AppText color="textBody" selectable style={styles.summary}>
          {opinion.summary}
        </AppText>
        {ROWS.map(({ field, label, icon, color }) => (
          <View key={field} accessible style={styles.row}>
            <View
              style={[
                styles.tile,
                { backgroundColor: colors[color] + TILE_ALPHA_HEX },
              ]}
            >
              <Icon icon={icon} size={sizes.iconSmall} color={color} />
            </View>
            <View style={styles.rowText}>
              <AppText variant="overline" color={color}>
                {label}
              </AppText>
              <AppText variant="label" color="textBody" style={styles.sentence}>
                {formatSentence(opinion[field])}
              </AppText>
            </View>
          </View>
        ))}
        <CardActions title={title}>
          {isVerified ? (
            <WatchButton title={title} size="compact" />
          ) : (
            <SubjectStatus title={title} />
          )}
        </CardActions>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { paddingHorizontal: 14, paddingBottom: 14 },
  summary: { paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.gridGap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tile: { padding: spacing.sm, borderRadius: spacing.gridGap },
  rowText: { flex: 1, gap: 2 },
  sentence: { fontFamily: fonts.regular },
});
