import { useEffect, useEffectEvent, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DiscardPrompt } from '../rating/DiscardPrompt';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextEntrySheetProps {
  visible: boolean;
  title: string;
  initialText: string;
  field: TextFieldProps;
  saveLabel: string;
  /** Returns the message for invalid `text`, or `null`. */
  findError: (text: string) => string | null;
  /** Resolves to whether `text` was saved. */
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
}

/** A sheet with one text field. It asks before it discards an edit. */
export function TextEntrySheet({
  visible,
  title,
  initialText,
  field,
  saveLabel,
  findError,
  onSave,
  onClose,
}: TextEntrySheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, reset, setError, formState } = useForm({
    defaultValues: { text: initialText },
  });
  const { isDirty, isSubmitting } = formState;
  const resetForm = useEffectEvent(() => {
    reset({ text: initialText });
    setIsConfirmingDiscard(false);
  });

  useEffect(() => {
    if (visible) {
      resetForm();
    }
  }, [visible]);

  const submitForm = handleSubmit(async ({ text }) => {
    if (await onSave(text)) {
      onClose();
    } else {
      // The failure toast is behind the sheet, so the field repeats it.
      setError('text', { message: 'That didn’t save. Please try again.' });
    }
  });

  function saveText() {
    // The sheet still receives input while it slides away.
    if (visible && !isSubmitting) {
      void submitForm();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      canSwipeToClose={!isDirty}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        isConfirmingDiscard ? (
          <DiscardPrompt
            onKeep={() => setIsConfirmingDiscard(false)}
            onDiscard={onClose}
          />
        ) : (
          <Button label={saveLabel} onPress={saveText} />
        )
      }
    >
      <Controller
        control={control}
        name="text"
        rules={{ validate: text => findError(text) ?? true }}
        render={({ field: { value, onChange }, fieldState }) => (
          <TextField
            {...field}
            isOnSheet
            autoFocus
            returnKeyType="done"
            submitBehavior="submit"
            value={value}
            error={fieldState.error?.message}
            onChangeText={onChange}
            onSubmitEditing={saveText}
          />
        )}
      />
    </Sheet>
  );
}
