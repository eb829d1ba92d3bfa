import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useVerifyTitle } from '../../hooks/useVerifyTitle';
import type { CachedTitles } from '../../store/titleCache';
import type { Message } from '../../types/conversation';
import { AppText } from '../common/AppText';
import { Collapsible } from '../common/Collapsible';
import { LogoMark } from '../common/LogoMark';
import { SubjectLink } from './SubjectLink';
import { SuggestionCard } from './SuggestionCard';

interface AssistantMessageProps {
  message: Message;
  cachedTitles: CachedTitles;
  skippedTitleIds: readonly string[];
  onSkip: (titleId: string) => void;
}

/** Verifies its stored cards again, so that one leaves when it is watched, skipped or withdrawn. */
export function AssistantMessage({
  message,
  cachedTitles,
  skippedTitleIds,
  onSkip,
}: AssistantMessageProps) {
  const verifyTitle = useVerifyTitle(skippedTitleIds);
  const cards = message.cards.flatMap(({ titleId, reason }) => {
    const title = cachedTitles.get(titleId)?.title;
    return title ? [{ title, reason, isShown: verifyTitle(title) }] : [];
  });
  const linkedTitles = message.subjectTitleIds
    .filter(id => !skippedTitleIds.includes(id))
    .filter(id => !cards.some(card => card.isShown && card.title.id === id))
    .flatMap(id => cachedTitles.get(id)?.title ?? []);

  return (
    <View testID="assistant-message">
      <View style={styles.reply}>
        <LogoMark />
        <AppText color="textBody" selectable style={styles.text}>
          {message.text}
        </AppText>
      </View>
      {cards.map(({ title, reason, isShown }) => (
        <Collapsible key={title.id} isCollapsed={!isShown}>
          <View style={styles.attachment}>
            <SuggestionCard
              title={title}
              reason={reason}
              onSkip={() => onSkip(title.id)}
            />
          </View>
        </Collapsible>
      ))}
      {linkedTitles.map(title => (
        <View key={title.id} style={styles.attachment}>
          <SubjectLink title={title} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { flexDirection: 'row', gap: spacing.gridGap },
  text: { flex: 1 },
  attachment: { paddingTop: spacing.md },
});
