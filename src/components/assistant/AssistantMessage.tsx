import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useVerifyTitle } from '../../hooks/useVerifyTitle';
import type { Title } from '../../types/catalogue';
import type { Message } from '../../types/conversation';
import { AppText } from '../common/AppText';
import { Collapsible } from '../common/Collapsible';
import { LogoMark } from '../common/LogoMark';
import { SubjectLink } from './SubjectLink';
import { SuggestionCard } from './SuggestionCard';

interface AssistantMessageProps {
  message: Message;
  findTitle: (titleId: string) => Title | undefined;
  skippedTitleIds: readonly string[];
  onSkip: (titleId: string) => void;
}

/** Verifies its stored cards again, so that one leaves when it is watched, skipped or withdrawn. */
export function AssistantMessage({
  message,
  findTitle,
  skippedTitleIds,
  onSkip,
}: AssistantMessageProps) {
  const verifyTitle = useVerifyTitle(skippedTitleIds);
  const { cards, subjectTitleIds } = message;
  // Subjects come first, so that a best guess leads whether it has a card or a link.
  const titles = [
    ...new Set([...subjectTitleIds, ...cards.map(card => card.titleId)]),
  ].flatMap(id => findTitle(id) ?? []);

  function renderTitle(title: Title) {
    const card = cards.find(({ titleId }) => titleId === title.id);
    const isCardShown = card !== undefined && verifyTitle(title);
    const isLinkShown =
      !isCardShown &&
      subjectTitleIds.includes(title.id) &&
      !skippedTitleIds.includes(title.id);
    return (
      <Fragment key={title.id}>
        {card && (
          <Collapsible isCollapsed={!isCardShown}>
            <View style={styles.attachment}>
              <SuggestionCard
                title={title}
                reason={card.reason}
                onSkip={() => onSkip(title.id)}
              />
            </View>
          </Collapsible>
        )}
        {isLinkShown && (
          <View style={styles.attachment}>
            <SubjectLink title={title} />
          </View>
        )}
      </Fragment>
    );
  }

  return (
    <View testID="assistant-message">
      <View style={styles.reply}>
        <LogoMark />
        <AppText color="textBody" selectable style={styles.text}>
          {message.text}
        </AppText>
      </View>
      {titles.map(renderTitle)}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { flexDirection: 'row', gap: spacing.gridGap },
  text: { flex: 1 },
  attachment: { paddingTop: spacing.md },
});
