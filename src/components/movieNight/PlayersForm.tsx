import { valibotResolver } from '@hookform/resolvers/valibot';
import Popcorn from 'lucide-react-native/icons/popcorn';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useFittingTitles } from '../../api/sessionFilters';
import { spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { playersFormSchema, type MovieNight } from '../../types/movieNight';
import { MAX_FIRST_NAME_LENGTH } from '../../types/records';
import type { SessionFilters } from '../../types/sessionFilters';
import { hasActiveFilter } from '../../utils/hasActiveFilter';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { PinnedFooter } from '../common/PinnedFooter';
import { TextField } from '../common/TextField';
import {
  SessionFilterFields,
  type UpdateSessionFilters,
} from '../sessionFilters/SessionFilterFields';
import { formatFittingCount } from '../sessionFilters/sessionFilterText';
import { PosterStack } from '../title/PosterStack';
import { PLAYER_COLORS } from './playerColors';

interface PlayersFormProps {
  defaultNames: MovieNight['playerNames'];
  filters: SessionFilters;
  /** Offers the saved game in place of the posters. */
  resumeCard?: ReactNode;
  onChangeFilters: UpdateSessionFilters;
  onSubmit: (playerNames: MovieNight['playerNames']) => void;
}

const FIELDS = [
  { name: 'firstPlayer', label: 'First player', enterKeyHint: 'next' },
  { name: 'secondPlayer', label: 'Second player', enterKeyHint: 'done' },
] as const;
const POSTER_WIDTH = 84;
/** Below this window width, at normal text size, the names stack. */
const MIN_WINDOW_WIDTH_FOR_ROW = 360;

export function PlayersForm({
  defaultNames: [firstPlayer, secondPlayer],
  filters,
  resumeCard,
  onChangeFilters,
  onSubmit,
}: PlayersFormProps) {
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ROW;
  const isShortWindow = useIsShortWindow();
  const fittingTitles = useFittingTitles(filters);
  const [firstTitle, secondTitle, thirdTitle] = fittingTitles.titles;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(playersFormSchema),
    defaultValues: { firstPlayer, secondPlayer },
  });
  const submitForm = handleSubmit(names =>
    onSubmit([names.firstPlayer, names.secondPlayer]),
  );

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {resumeCard ??
          (!isShortWindow && (
            <PosterStack
              content={
                firstTitle ? [secondTitle, firstTitle, thirdTitle] : Popcorn
              }
              width={POSTER_WIDTH}
            />
          ))}
        <AppText
          variant={isShortWindow ? 'titleSmall' : 'title'}
          role="heading"
          align="center"
        >
          Who’s on the sofa?
        </AppText>
        <View style={[styles.names, isRow && styles.row]}>
          {FIELDS.map(({ name, label, enterKeyHint }, index) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <TextField
                  ref={field.ref}
                  label={label}
                  placeholder={`Player ${index + 1}`}
                  isLabelHidden
                  value={field.value}
                  error={fieldState.error?.message}
                  leading={
                    <Avatar
                      name={field.value}
                      size={30}
                      color={PLAYER_COLORS[index]}
                    />
                  }
                  autoCapitalize="words"
                  autoCorrect={false}
                  maxLength={MAX_FIRST_NAME_LENGTH}
                  enterKeyHint={enterKeyHint}
                  submitBehavior={index === 0 ? 'submit' : 'blurAndSubmit'}
                  onChangeText={field.onChange}
                  onSubmitEditing={() =>
                    index === 0 && setFocus('secondPlayer')
                  }
                  style={isRow && styles.halfWidth}
                />
              )}
            />
          ))}
        </View>
        <SessionFilterFields filters={filters} onChange={onChangeFilters} />
        <AppText variant="caption" color="textSecondary" align="center">
          Take turns saying yes or no, in secret. The first title you both
          accept wins the night.
        </AppText>
      </KeyboardAwareScrollView>
      <PinnedFooter
        status={formatFittingCount(fittingTitles, filters.kind)}
        action={{
          label: resumeCard ? 'Deal a new game' : 'Deal the cards',
          disabled: fittingTitles.totalCount === 0 && hasActiveFilter(filters),
          onPress: () => submitForm(),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
  names: { gap: spacing.gridGap, marginBottom: spacing.xs },
  row: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
});
