import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { clearUnmatchedRows } from '../../store/history/importWrites';
import { useSession } from '../../store/session/useSession';
import { reportSaveFailure } from '../../store/toast';
import type { TitleQuery } from '../../types/history';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { formatQuery } from './importText';

/** A sheet does not virtualise its content. */
const PAGE_SIZE = 100;

interface UnmatchedSheetProps {
  visible: boolean;
  queries: TitleQuery[];
  onClose: () => void;
}

export function UnmatchedSheet({
  visible,
  queries,
  onClose,
}: UnmatchedSheetProps) {
  const session = useSession();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  async function clearList(): Promise<void> {
    onClose();
    await reportSaveFailure(session, clearUnmatchedRows(session));
  }

  return (
    <Sheet visible={visible} title="Not imported" onClose={onClose}>
      <AppText color="textSecondary">
        These weren’t found, or needed a choice. Import the file again to retry
        them, or look them up in Browse.
      </AppText>
      <View role="list">
        {queries.slice(0, shownCount).map((query, index) => (
          <View key={index} role="listitem" style={styles.row}>
            <AppText variant="bodyMedium" selectable>
              {formatQuery(query)}
            </AppText>
          </View>
        ))}
      </View>
      {queries.length > shownCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      <Button
        label="Clear this list"
        icon={Trash}
        variant="plain"
        size="compact"
        onPress={clearList}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
