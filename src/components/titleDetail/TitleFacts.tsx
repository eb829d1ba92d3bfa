import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { formatRuntime, joinMeta } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';

function formatSeriesLength(title: Title): string {
  return joinMeta([
    title.runtimeMin && `${formatRuntime(title.runtimeMin)} an episode`,
    title.totalRuntimeMin && `${formatRuntime(title.totalRuntimeMin)} in all`,
  ]);
}

/** A series' length and the original name, where the catalogue has them. */
export function TitleFacts({ title }: { title: Title }) {
  const isSeries = title.kind === 'series';
  const facts = [
    { label: 'Length', value: isSeries && formatSeriesLength(title) },
    {
      label: 'Original title',
      value: title.originalName !== title.name && title.originalName,
    },
  ].filter(fact => fact.value);

  return facts.map(({ label, value }) => (
    <View key={label} accessible style={styles.fact}>
      <AppText variant="overline" color="textTertiary">
        {label}
      </AppText>
      <AppText color="textBody">{value}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  fact: { gap: spacing.xs },
});
