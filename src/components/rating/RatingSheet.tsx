import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useToday } from '../../hooks/useToday';
import type { Title } from '../../types/catalogue';
import { MAX_NOTE_LENGTH } from '../../types/records';
import { AlertDialog } from '../common/AlertDialog';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { TextField } from '../common/TextField';
import { Poster } from '../title/Poster';
import { StarPicker } from './StarPicker';
import { WatchedDateField } from './WatchedDateField';

interface RatingSheetProps {
  title: Title;
  visible: boolean;
  onClose: () => void;
}

/** Creates or edits the journal entry of `title`. The form reads the entry once, on mount. */
export function RatingSheet({ title, visible, onClose }: RatingSheetProps) {
  const today = useToday();
  const storedEntry = useLibrary(library => library.watched.get(title.id));
  const [entry] = useState(storedEntry);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { saveWatchedEntry, removeWatchedEntry } = useLibraryActions();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: {
      stars: entry?.stars ?? null,
      watchedOn: entry ? entry.watchedOn : today,
      note: entry?.note ?? '',
    },
  });
  const hasUnsavedNote = formState.dirtyFields.note === true;
  const heading = `How was ${title.name}?`;

  async function closeWhenSaved(write: Promise<boolean>) {
    if (await write) {
      onClose();
    } else {
      // The failure toast is behind the sheet, so the form repeats it.
      setError('root', { message: 'That didn’t save. Please try again.' });
    }
  }

  const saveEntry = handleSubmit(({ note, ...fields }) =>
    closeWhenSaved(
      saveWatchedEntry(title, { ...fields, note: note.trim() || null }),
    ),
  );

  function requestClose() {
    if (hasUnsavedNote) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={heading}
      onClose={requestClose}
      canSwipeToClose={!hasUnsavedNote}
      header={
        <SheetHeader
          title={heading}
          overline={entry ? 'Your journal' : 'Mark watched'}
          leading={<Poster title={title} width={52} />}
          onClose={requestClose}
        />
      }
      footer={
        <View style={styles.footer}>
          {formState.errors.root && (
            <AppText variant="caption" color="dangerText" role="alert">
              {formState.errors.root.message}
            </AppText>
          )}
          <Button
            label={entry ? 'Save changes' : 'Save to journal'}
            isLoading={formState.isSubmitting}
            onPress={() => saveEntry()}
          />
        </View>
      }
    >
      <Controller
        control={control}
        name="stars"
        render={({ field }) => (
          <StarPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="watchedOn"
        render={({ field }) => (
          <WatchedDateField value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field }) => (
          <TextField
            label="Note"
            isLabelHidden
            isOnSheet
            multiline
            minHeight={76}
            maxLength={MAX_NOTE_LENGTH}
            placeholder="Add a note for your journal"
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      {entry && (
        <Button
          label="Remove from journal"
          variant="plain"
          size="compact"
          onPress={() => closeWhenSaved(removeWatchedEntry(title.id))}
        />
      )}
      <AlertDialog
        visible={isConfirmingDiscard}
        icon={PencilOff}
        title="Discard your note?"
        message="What you’ve typed hasn’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        isDestructive
        onCancel={() => setIsConfirmingDiscard(false)}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
