import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useToday } from '../../store/session/useToday';
import type { Title } from '../../types/catalogue';
import { MAX_NOTE_LENGTH } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { TextField } from '../common/TextField';
import { Poster } from '../title/Poster';
import { DiscardPrompt } from './DiscardPrompt';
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
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const [noteOffset, setNoteOffset] = useState(0);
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
      revealOffset={isNoteFocused ? noteOffset : 0}
      footer={
        isConfirmingDiscard ? (
          <DiscardPrompt
            onKeep={() => setIsConfirmingDiscard(false)}
            onDiscard={onClose}
          />
        ) : (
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
        )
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
      <View onLayout={event => setNoteOffset(event.nativeEvent.layout.y)}>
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
              onFocus={() => setIsNoteFocused(true)}
              onBlur={() => setIsNoteFocused(false)}
            />
          )}
        />
      </View>
      {entry && (
        <Button
          label="Remove from journal"
          variant="plain"
          size="compact"
          onPress={() => closeWhenSaved(removeWatchedEntry(title.id))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
