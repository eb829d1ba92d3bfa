import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMoods } from '../../api/browse';
import { colors, radii } from '../../constants/theme';
import { MAX_TILE_FONT_SCALE, useTileScale } from '../../hooks/useTileScale';
import { capitalizeText } from '../../utils/text';
import { AppText } from '../common/AppText';
import { SelectionTick } from '../common/SelectionTick';
import { HorizontalScroll } from '../common/HorizontalScroll';
import { ArtworkTile } from '../title/ArtworkTile';
import { MOOD_ICONS } from './moodIcons';

interface MoodPickerProps {
  mood: string | undefined;
  /** Under an age limit the tiles show icons, as a cover may come from an unsuitable title. */
  viewerAge: number | undefined;
  onChange: (mood: string | undefined) => void;
}

const TILE_SIZE = 76;

/** Needs no response: without one it offers every mood, each with its icon. */
export function MoodPicker({ mood, viewerAge, onChange }: MoodPickerProps) {
  const moodCollections = useMoods().data;
  const size = TILE_SIZE * useTileScale();
  // The remembered mood comes first, so that it is not beyond the screen's edge.
  const [initialMood] = useState(mood);
  const entries = Object.entries(MOOD_ICONS).sort(
    ([first], [second]) =>
      Number(second === initialMood) - Number(first === initialMood),
  );

  return (
    <HorizontalScroll keyboardShouldPersistTaps="handled">
      {entries.map(([id, icon], colorIndex) => {
        const isSelected = id === mood;
        const coverTitle = moodCollections?.find(
          collection => collection.id === id,
        )?.coverTitle;
        return (
          <ArtworkTile
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={capitalizeText(id)}
            title={viewerAge === undefined ? coverTitle : undefined}
            emblem={{ colorIndex, icon }}
            width={size}
            height={size}
            radius={radii.control}
            onPress={() => onChange(isSelected ? undefined : id)}
          >
            <AppText
              variant="micro"
              align="center"
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
              style={styles.label}
            >
              {capitalizeText(id)}
            </AppText>
            {isSelected && <View style={styles.ring} />}
            {isSelected && <SelectionTick inset={3} />}
          </ArtworkTile>
        );
      })}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  label: { paddingBottom: 6, paddingHorizontal: 2, fontSize: 12 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
