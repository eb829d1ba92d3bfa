import { valibotResolver } from '@hookform/resolvers/valibot';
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
import { useConnectCloud } from '../../hooks/useConnectCloud';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from '../common/TextField';
import { DiscardLoginDialog } from './DiscardLoginDialog';
import { SyncProblemNotice } from './SyncProblemNotice';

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
  const { isConnecting, problem, connectCloud } = useConnectCloud();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(webDavLoginSchema),
    defaultValues: {
      url: account?.url ?? '',
      username: account?.username ?? '',
      password: '',
    },
  });
  const submitLogin = handleSubmit(login =>
    connectCloud({ provider: 'webdav', ...login }),
  );

  return (
    <View style={styles.form}>
      <LoginField
        control={control}
        name="url"
        label="Server address"
        placeholder="cloud.example.com/remote.php/webdav"
        hint="Your cloud’s WebDAV address. Nextcloud shows it in Files settings."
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
        hint="Kept in this phone’s keychain. An app password is safest."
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
      {problem && <SyncProblemNotice problem={problem} />}
      <Button
        label={submitLabel}
        isLoading={isConnecting}
        onPress={() => submitLogin()}
      />
      <DiscardLoginDialog
        hasUnsavedInput={formState.isDirty && !isConnecting}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  visibilityButton: { marginRight: -spacing.sm },
});
