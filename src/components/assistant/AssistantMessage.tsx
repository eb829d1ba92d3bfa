import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ShownReply } from '../../domain/assistant/shownReply';
import type { Title } from '../../types/catalogue';
import type { Criterion, Message } from '../../types/conversation';
import { AppText } from '../common/AppText';
import { Collapsible } from '../common/Collapsible';
import { LogoMark } from '../common/LogoMark';
import { ConstraintChip } from './ConstraintChip';
import { OpinionCard } from './OpinionCard';
import { SubjectLink } from './SubjectLink';
import { SuggestionCard } from './SuggestionCard';

interface AssistantMessageProps {
  message: Message;
  shownReply: ShownReply;
  findTitle: (titleId: string) => Title | undefined;
  onSkip: (titleId: string) => void;
  /** Without it, the chips are inert. */
  onRemoveCriterion?: (criterion: Criterion) => void;
}

export function AssistantMessage({
  message,
  shownReply,
  findTitle,
  onSkip,
  onRemoveCriterion,
}: AssistantMessageProps) {
  const { cards, subjectTitleIds, opinion, chips = [] } = message;
  const { cardIds, linkIds, isExhausted } = shownReply;
  const opinionTitle = opinion && findTitle(opinion.titleId);
  // Subjects come first, so that a best guess leads whether it has a card or a link.
  const titles = [
    ...new Set([...subjectTitleIds, ...cards.map(card => card.titleId)]),
  ]
    .filter(id => id !== opinionTitle?.id)
    .flatMap(id => findTitle(id) ?? []);
  const hasChips =
    chips.length > 0 && (!isExhausted || onRemoveCriterion !== undefined);

  function renderTitle(title: Title) {
    const card = cards.find(({ titleId }) => titleId === title.id);
    return (
      <Fragment key={title.id}>
        {card && (
          <Collapsible isCollapsed={!cardIds.includes(title.id)}>
            <View style={styles.attachment}>
              <SuggestionCard
                title={title}
                card={card}
                onSkip={() => onSkip(title.id)}
              />
            </View>
          </Collapsible>
        )}
        {linkIds.includes(title.id) && (
          <View style={styles.attachment}>
            <SubjectLink title={title} />
          </View>
        )}
      </Fragment>
    );
  }

  return (
    <View testID="assistant-message">
      {opinion && opinionTitle ? (
        <OpinionCard
          title={opinionTitle}
          opinion={opinion}
          isVerified={cardIds.includes(opinionTitle.id)}
        />
      ) : (
        <View style={styles.reply}>
          <LogoMark />
          <View style={styles.content}>
            <AppText color="textBody" selectable>
              {shownReply.text}
            </AppText>
            {hasChips && (
              <View style={styles.chips}>
                {chips.map(criterion => (
                  <ConstraintChip
                    key={`${criterion.type}/${criterion.label}`}
                    criterion={criterion}
                    onRemove={onRemoveCriterion}
                  />
                ))}
              </View>
            )}
          </View>
        </View>
      )}
      {titles.map(renderTitle)}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { flexDirection: 'row', gap: spacing.gridGap },
  content: { flex: 1, gap: spacing.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  attachment: { paddingTop: spacing.md },
});
