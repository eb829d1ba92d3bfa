import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { OnboardingAnswers } from '../../runtime/completeOnboarding';
import type { Title } from '../../types/catalogue';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { Poster } from '../title/Poster';

/** Toggles `title` in the onboarding form's `likedTitles`. */
export const LikePoster = memo(function LikePosterView({
  title,
  width,
}: {
  title: Title;
  width: number;
}) {
  const { field } = useController<OnboardingAnswers, 'likedTitles'>({
    name: 'likedTitles',
  });
  const otherTitles = field.value.filter(({ id }) => id !== title.id);
  const isLiked = otherTitles.length < field.value.length;

  return (
    <ScalePressable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={`${title.name}, ${title.year}`}
      onPress={() =>
        field.onChange(isLiked ? otherTitles : [...otherTitles, title])
      }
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
