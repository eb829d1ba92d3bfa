import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, sizes, spacing } from '../../constants/theme';
import type { HomeRow, Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { LogoMark } from '../common/LogoMark';
import { PosterRail } from '../title/PosterRail';
import { MoodCard } from './MoodCard';

function renderMoodCard(title: Title) {
  return <MoodCard title={title} />;
}

export const HomeRail = memo(function MemoizedHomeRail({
  row: { id, kind, heading, caption, items },
}: {
  row: HomeRow;
}) {
  const navigation = useNavigation();
  const railProps = {
    heading,
    titles: items,
    onSeeAll: () => navigation.navigate('HomeRow', { rowId: id, heading }),
  };

  if (kind !== 'mood') {
    return <PosterRail {...railProps} />;
  }
  return (
    <View testID="mood-row">
      <Gradient colors={gradients.moodRow} style={StyleSheet.absoluteFill} />
      <PosterRail
        {...railProps}
        renderCard={renderMoodCard}
        subheader={
          Boolean(caption) && (
            <View style={styles.caption}>
              <LogoMark size={sizes.iconSmall} />
              <AppText
                variant="caption"
                color="textBody"
                style={styles.captionText}
              >
                {caption}
              </AppText>
            </View>
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -6,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  captionText: { flex: 1 },
});
