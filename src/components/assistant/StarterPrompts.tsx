import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Timer from 'lucide-react-native/icons/timer';
import Tv from 'lucide-react-native/icons/tv';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCachedTitles } from '../../api/titles';
import { spacing } from '../../constants/theme';
import { buildRecommendationRequest } from '../../domain/profile/viewerContext';
import { useLibrary } from '../../hooks/useLibrary';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { Title } from '../../types/catalogue';
import { PromptChip } from '../common/PromptChip';

function useLatestLikedTitle(): Title | undefined {
  const access = useViewerAccess();
  const library = useLibrary(lists => lists);
  const titleIds = useMemo(() => {
    const { context } = buildRecommendationRequest(access, library);
    return context.likedTitleIds?.slice(0, 1) ?? [];
  }, [access, library]);
  const { findTitle } = useCachedTitles(titleIds);
  return titleIds.map(findTitle)[0];
}

export function StarterPrompts({
  onSelect,
}: {
  onSelect: (text: string) => void;
}) {
  const likedTitle = useLatestLikedTitle();
  const prompts = [
    { icon: Timer, label: 'I’ve got 90 minutes' },
    { icon: Flame, label: '70s horror' },
    { icon: Tv, label: 'A weekend series' },
    likedTitle
      ? {
          icon: Heart,
          label: `Like ${likedTitle.name}`,
          text: `Something like ${likedTitle.name} (${likedTitle.year})`,
        }
      : { icon: Laugh, label: 'Cheer me up' },
    { icon: ScanSearch, label: 'Name a film from one scene' },
  ];

  return (
    <View style={styles.prompts}>
      {prompts.map(({ icon, label, text = label }) => (
        <PromptChip
          key={label}
          icon={icon}
          label={label}
          onPress={() => onSelect(text)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prompts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
