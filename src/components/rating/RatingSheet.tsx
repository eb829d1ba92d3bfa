import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getTitleKey } from '../../domain/library/titleReference';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useSession } from '../../store/session/useSession';
import { useToday } from '../../store/session/useToday';
import { useUnsavedInput } from '../../store/unsavedInput';
import type { Title } from '../../types/catalogue';
import type { Viewing } from '../../types/library';
import { MAX_NOTE_LENGTH, type TitleReference } from '../../types/records';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { StatusText } from '../common/StatusText';
import { TextField } from '../common/TextField';
import { ReferencePoster } from '../library/ReferencePoster';
import { TitleSearch } from '../library/TitleSearch';
import { Poster } from '../title/Poster';
import { DiscardPrompt } from './DiscardPrompt';
import { PlatformField } from './PlatformField';
import { StarPicker } from './StarPicker';
import { ViewingChips } from './ViewingChips';
import { WatchedDateField } from './WatchedDateField';

/** A new viewing of a title, or an existing viewing. */
export type RatingSubject =
  | { title: Title; viewing?: undefined }
  | { title: TitleReference; viewing: Viewing };

interface RatingSheetProps {
  subject: RatingSubject;
  visible: boolean;
  onSelectViewing: (viewing: Viewing) => void;
  onClose: () => void;
}

const POSTER_WIDTH = 52;

/** Logs or edits one viewing. An edit saves only the fields that the viewer changed. */
export function RatingSheet({
  subject,
  visible,
  onSelectViewing,
  onClose,
}: RatingSheetProps) {
  const { title, viewing } = subject;
  const today = useToday();
  const { library } = useSession();
  const [isWatched] = useState(() =>
    library.state.getState().watched.has(getTitleKey(title)),
  );
  const [isSearching, setIsSearching] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const [noteOffset, setNoteOffset] = useState(0);
  const actions = useLibraryActions();
  const { control, getValues, setError, formState } = useForm({
    defaultValues: {
      stars: viewing?.stars ?? null,
      watchedOn: viewing ? viewing.watchedOn : today,
      platformId: viewing?.platformId ?? null,
      note: viewing?.note ?? '',
    },
  });
  const { isDirty, dirtyFields } = formState;
  useUnsavedInput(visible && isDirty);
  const heading = `How was ${title.name || 'it'}?`;
  const newOverline = isWatched ? 'Log a rewatch' : 'Mark watched';

  async function closeWhenSaved(write: Promise<boolean>) {
    if (await write) {
      onClose();
    } else {
      // The failure toast is behind the sheet, so the form repeats it.
      setError('root', { message: 'That didn’t save. Please try again.' });
    }
  }

  function saveEntry() {
    const { stars, watchedOn, platformId, note: text } = getValues();
    const note = text.trim() || null;
    return closeWhenSaved(
      subject.viewing
        ? actions.editViewing(subject.viewing, {
            ...(dirtyFields.stars && { stars }),
            ...(dirtyFields.watchedOn && { watchedOn }),
            ...(dirtyFields.platformId && { platformId }),
            ...(dirtyFields.note && { note }),
          })
        : actions.addViewing(subject.title, {
            stars,
            watchedOn,
            platformId,
            note,
          }),
    );
  }

  async function chooseTitle(chosenTitle: Title) {
    await closeWhenSaved(
      title.id === null
        ? actions.attachTitle(getTitleKey(title), chosenTitle)
        : actions.moveViewing(viewing!, chosenTitle),
    );
    setIsSearching(false);
  }

  function requestClose() {
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  if (isSearching) {
    return (
      <Sheet visible={visible} title="Which one is it?" onClose={onClose}>
        <TitleSearch name={title.name} onChoose={chooseTitle} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible={visible}
      title={heading}
      onClose={requestClose}
      canSwipeToClose={!isDirty}
      header={
        <SheetHeader
          title={heading}
          overline={viewing ? 'Your journal' : newOverline}
          leading={
            subject.viewing ? (
              <ReferencePoster title={title} width={POSTER_WIDTH} />
            ) : (
              <Poster title={subject.title} width={POSTER_WIDTH} />
            )
          }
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
              <StatusText variant="caption" color="dangerText" role="alert">
                {formState.errors.root.message!}
              </StatusText>
            )}
            <Button
              label={viewing ? 'Save changes' : 'Save to journal'}
              onPress={() => saveEntry()}
            />
          </View>
        )
      }
    >
      {viewing && !isDirty && (
        <ViewingChips viewing={viewing} onSelect={onSelectViewing} />
      )}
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
        name="platformId"
        render={({ field }) => (
          <PlatformField value={field.value} onChange={field.onChange} />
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
      {viewing && (
        <View style={styles.actions}>
          {viewing.source !== null && viewing.source !== 'onboarding' && (
            <Button
              label={title.id === null ? 'Find it' : 'Wrong title?'}
              icon={Search}
              variant="link"
              size="compact"
              disabled={isDirty}
              onPress={() => setIsSearching(true)}
            />
          )}
          <Button
            label="Remove this viewing"
            variant="plain"
            size="compact"
            onPress={() => closeWhenSaved(actions.removeViewing(viewing))}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
