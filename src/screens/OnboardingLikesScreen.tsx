import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DebouncedSearchField } from '../components/common/DebouncedSearchField';
import { ImportOffer } from '../components/history/ImportOffer';
import { LikeGrid } from '../components/onboarding/LikeGrid';
import { OnboardingHeading } from '../components/onboarding/OnboardingHeading';
import { OnboardingStep } from '../components/onboarding/OnboardingStep';
import { spacing } from '../constants/theme';
import { useLibrary } from '../hooks/useLibrary';
import {
  completeOnboarding,
  type OnboardingAnswers,
} from '../store/onboarding/completeOnboarding';
import { useSession } from '../store/session/useSession';
import { reportSaveFailure } from '../store/toast';
import { formatCount } from '../utils/text';

const MIN_LIKE_COUNT = 3;

function formatStatus(likeCount: number, importedCount: number): string {
  if (likeCount >= MIN_LIKE_COUNT) {
    return `${likeCount} picked. That’s a great start.`;
  }
  if (importedCount > 0) {
    return `${formatCount(importedCount, 'title')} imported. That’s a great start.`;
  }
  return likeCount === 0
    ? `Pick at least ${MIN_LIKE_COUNT}`
    : `${likeCount} picked, ${MIN_LIKE_COUNT - likeCount} to go`;
}

export function OnboardingLikesScreen() {
  const session = useSession();
  const { getValues } = useFormContext<OnboardingAnswers>();
  const likeCount = useWatch<OnboardingAnswers, 'likedTitles'>({
    name: 'likedTitles',
  }).length;
  const importedCount = useLibrary(
    ({ watched, watchlist }) => watched.size + watchlist.size,
  );
  const [searchText, setSearchText] = useState('');
  const saveAnswers = () =>
    reportSaveFailure(session, completeOnboarding(session, getValues()));

  return (
    <OnboardingStep
      stepNumber={4}
      status={formatStatus(likeCount, importedCount)}
      action={{
        label: 'Show my Home',
        disabled: likeCount < MIN_LIKE_COUNT && importedCount === 0,
        onPress: saveAnswers,
      }}
      onSkip={saveAnswers}
    >
      <LikeGrid
        searchText={searchText}
        region={getValues('selection.region')}
        header={
          <View style={styles.header}>
            <OnboardingHeading
              title="Pick three you love"
              message="The more you pick, the better your first night."
            />
            <DebouncedSearchField onSearch={setSearchText} />
            <ImportOffer />
          </View>
        }
      />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
