import { StyleSheet, View } from 'react-native';

import type { RowGroup } from '../../domain/history/rowGroups';
import { joinMeta, KIND_LABELS } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { TitleRow } from '../title/TitleRow';
import { formatQuery } from './importText';

const CREDIT_COUNT = 2;

interface ChoiceSheetProps {
  visible: boolean;
  group: RowGroup;
  /** Receives `null` when the viewer rejects every candidate. */
  onChoose: (titleId: string | null) => void;
  onClose: () => void;
}

export function ChoiceSheet({
  visible,
  group: { query, candidates },
  onChoose,
  onClose,
}: ChoiceSheetProps) {
  const heading = formatQuery(query);
  const hasSeveral = candidates.length > 1;

  return (
    <Sheet
      visible={visible}
      title={heading}
      onClose={onClose}
      header={
        <SheetHeader
          overline={hasSeveral ? 'Which one is it?' : 'Is this it?'}
          title={heading}
          onClose={onClose}
        />
      }
      footer={
        <Button
          label={hasSeveral ? 'None of these' : 'No, leave it out'}
          variant="secondary"
          onPress={() => onChoose(null)}
        />
      }
    >
      <View>
        {candidates.map(title => {
          const details = joinMeta([title.year, KIND_LABELS[title.kind]]);
          const credits = [...title.directors.slice(0, 1), ...title.cast]
            .slice(0, CREDIT_COUNT)
            .join(', ');
          return (
            <TitleRow
              key={title.id}
              title={title}
              accessibilityLabel={joinMeta([title.name, details, credits])}
              onPress={() => onChoose(title.id)}
              style={styles.row}
            >
              <AppText variant="caption" color="textBody">
                {details}
              </AppText>
              {credits !== '' && (
                <AppText variant="caption" color="textSecondary">
                  {credits}
                </AppText>
              )}
            </TitleRow>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
