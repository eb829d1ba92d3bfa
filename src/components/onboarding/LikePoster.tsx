import Heart from 'lucide-react-native/icons/heart';
import { memo, useCallback, useSyncExternalStore } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { OnboardingAnswers } from '../../store/onboarding/completeOnboarding';
import type { Title } from '../../types/catalogue';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { Poster } from '../title/Poster';

/** Toggles `title` in the onboarding form's `likedTitles`. */
export const LikePoster = memo(function MemoizedLikePoster({
  title,
  width,
}: {
  title: Title;
  width: number;
}) {
  const { getValues, setValue, subscribe } =
    useFormContext<OnboardingAnswers>();
  const subscribeToLikes = useCallback(
    (callback: () => void) =>
      subscribe({ name: 'likedTitles', formState: { values: true }, callback }),
    [subscribe],
  );
  // `useWatch` would re-render every poster when one is pressed.
  const isLiked = useSyncExternalStore(subscribeToLikes, () =>
    getValues('likedTitles').some(({ id }) => id === title.id),
  );

  function toggleLike() {
    const titles = getValues('likedTitles').filter(({ id }) => id !== title.id);
    setValue('likedTitles', isLiked ? titles : [...titles, title]);
  }

  return (
    <ScalePressable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={`${title.name}, ${title.year}`}
      onPress={toggleLike}
      style={{ width }}
    >
      <Poster title={title} width={width} />
      {isLiked && (
        <View style={styles.ring}>
          <View style={styles.heart}>
            <Icon
              icon={Heart}
              size={sizes.iconSmall}
              color="onAccent"
              isFilled
            />
          </View>
        </View>
      )}
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radii.poster,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  heart: {
    padding: spacing.sm - 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
