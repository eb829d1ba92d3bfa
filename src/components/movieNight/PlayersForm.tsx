import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { playersFormSchema, type MovieNight } from '../../types/movieNight';
import { MAX_FIRST_NAME_LENGTH } from '../../types/records';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { PosterStack } from '../title/PosterStack';
import { PLAYER_COLORS } from './playerColors';

interface PlayersFormProps {
  defaultNames: MovieNight['playerNames'];
  /** Offers the saved game above the form. */
  resumeCard?: ReactNode;
  onSubmit: (playerNames: MovieNight['playerNames']) => void;
}

const FIELDS = [
  { name: 'firstPlayer', label: 'First player', enterKeyHint: 'next' },
  { name: 'secondPlayer', label: 'Second player', enterKeyHint: 'go' },
] as const;

export function PlayersForm({
  defaultNames: [firstPlayer, secondPlayer],
  resumeCard,
  onSubmit,
}: PlayersFormProps) {
  const isShortWindow = useIsShortWindow();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(playersFormSchema),
    defaultValues: { firstPlayer, secondPlayer },
  });
  const submitForm = handleSubmit(names =>
    onSubmit([names.firstPlayer, names.secondPlayer]),
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.button + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!(isShortWindow && resumeCard) && (
        <View style={isShortWindow ? undefined : styles.posters}>
          <PosterStack
            content={['laLaLand', 'knivesOut', 'madMax']}
            width={isShortWindow ? 72 : 128}
          />
        </View>
      )}
      <AppText
        variant={isShortWindow ? 'titleSmall' : 'title'}
        role="heading"
        align="center"
      >
        Two people.{'\n'}One film. No arguing.
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.rules}>
        Take turns saying yes or no, in secret. The first title you both accept
        wins the night.
      </AppText>
      {resumeCard}
      {FIELDS.map(({ name, label, enterKeyHint }, index) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={label}
              placeholder={label}
              isLabelHidden
              value={field.value}
              error={fieldState.error?.message}
              leading={
                <Avatar name={field.value} color={PLAYER_COLORS[index]} />
              }
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={MAX_FIRST_NAME_LENGTH}
              enterKeyHint={enterKeyHint}
              submitBehavior={index === 0 ? 'submit' : 'blurAndSubmit'}
              onChangeText={field.onChange}
              onSubmitEditing={() =>
                index === 0 ? setFocus('secondPlayer') : submitForm()
              }
            />
          )}
        />
      ))}
      <Button
        label={resumeCard ? 'Deal a new game' : 'Deal the cards'}

        onPress={() => submitForm()}
        style={styles.submitButton}
      />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  posters: { paddingTop: spacing.xxl, paddingBottom: spacing.xl },
  rules: { marginBottom: spacing.sm },
  submitButton: { marginTop: 'auto' },
});
