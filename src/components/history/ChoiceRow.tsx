import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { isEpisodic } from '../../domain/catalogue/titleLength';
import type { PlannedGroup } from '../../domain/history/groupPlan';
import type { Title } from '../../types/catalogue';
import { joinMeta, KIND_LABELS } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScalePressable } from '../common/ScalePressable';
import { Poster } from '../title/Poster';
import { RowText } from './RowText';

const SHOWN_CANDIDATE_COUNT = 2;
/** At normal text size. */
const MIN_CANDIDATE_WIDTH = 140;

interface ChoiceRowProps {
  planned: PlannedGroup;
  onChoose: (title: Title) => void;
  onSearch: () => void;
}

export function ChoiceRow({ planned, onChoose, onSearch }: ChoiceRowProps) {
  const minWidth = MIN_CANDIDATE_WIDTH * useWindowDimensions().fontScale;
  const { query, candidates } = planned.group;

  return (
    <View testID="import-choice" style={styles.row}>
      <View style={styles.header}>
        <RowText planned={planned} />
        <Button
          label={
            candidates.length > SHOWN_CANDIDATE_COUNT
              ? `All ${candidates.length}`
              : 'Search'
          }
          accessibilityLabel={`More options for ${query.name}`}
          variant="link"
          size="compact"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={() => onSearch()}
        />
      </View>
      <View style={styles.candidates}>
        {candidates.slice(0, SHOWN_CANDIDATE_COUNT).map(title => {
          const credit =
            (!isEpisodic(title) && title.directors[0]) ||
            KIND_LABELS[title.kind];
          return (
            <ScalePressable
              key={title.id}
              accessibilityLabel={joinMeta([title.name, title.year, credit])}
              onPress={() => onChoose(title)}
              style={[styles.candidate, { minWidth }]}
            >
              <Poster title={title} width={36} radius={radii.badge} />
              <View style={styles.candidateText}>
                <AppText variant="label">
                  {title.name === query.name
                    ? title.year
                    : `${title.name} (${title.year})`}
                </AppText>
                <AppText variant="captionSmall" color="textSecondary">
                  {credit}
                </AppText>
              </View>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.gridGap, paddingVertical: 3 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  candidates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  candidate: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  candidateText: { flex: 1, gap: 2 },
});
