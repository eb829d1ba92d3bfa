import { MAX_FIRST_NAME_LENGTH } from '../../types/records';
import { TextField, type TextFieldProps } from '../common/TextField';

export function FirstNameField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="What should we call you?"
      placeholder="First name (optional)"
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      maxLength={MAX_FIRST_NAME_LENGTH}
      {...props}
    />
  );
}
