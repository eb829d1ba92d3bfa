import { valibotResolver } from '@hookform/resolvers/valibot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  webDavLoginSchema,
  type WebDavLogin,
} from '../../domain/sync/syncConnection';
import { PROBLEM_TEXTS } from '../../domain/sync/syncStatusText';
import { useConnectCloud } from '../../hooks/useConnectCloud';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { LeaveDialog } from '../common/LeaveDialog';
import { TextField, type TextFieldProps } from '../common/TextField';

interface LoginFieldProps extends TextFieldProps {
  control: Control<WebDavLogin>;
  name: keyof WebDavLogin;
}

function LoginField({ control, name, ...props }: LoginFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

interface WebDavFormProps {
  submitLabel: string;
  /** Prefills the form when a saved login has stopped working. */
  account?: Omit<WebDavLogin, 'password'>;
}

export function WebDavForm({ submitLabel, account }: WebDavFormProps) {
  const { isConnecting, connectCloud } = useConnectCloud();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: valibotResolver(webDavLoginSchema),
    defaultValues: {
      url: account?.url ?? '',
      username: account?.username ?? '',
      password: '',
    },
  });
  const submitLogin = handleSubmit(async login => {
    const problem = await connectCloud({ provider: 'webdav', ...login });
    if (problem) {
      const { title, message } = PROBLEM_TEXTS[problem];
      setError(
        problem === 'unauthorized' ? 'password' : 'url',
        { message: `${title}. ${message}` },
        { shouldFocus: true },
      );
    }
  });

  return (
    <View style={styles.form}>
      <LoginField
        control={control}
        name="url"
        label="Server address"
        placeholder="cloud.example.com/remote.php/webdav"
        hint="Nextcloud shows it in Files settings › WebDAV."
        inputMode="url"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
      />
      <LoginField
        control={control}
        name="username"
        label="Username"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <LoginField
        control={control}
        name="password"
        label="Password"
        hint="Kept in this phone’s keychain."
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={() => submitLogin()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            variant="plain"
            iconColor="textSecondary"
            accessibilityLabel={
              isPasswordVisible ? 'Hide password' : 'Show password'
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        }
      />
      <Button
        label={submitLabel}
        isLoading={isConnecting}
        onPress={() => submitLogin()}
      />
      <LeaveDialog
        icon={CloudOff}
        title="Leave without connecting?"
        message="What you typed won’t be kept."
        hasUnsavedInput={formState.isDirty && !isConnecting}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  visibilityButton: { marginRight: -spacing.sm },
});
