import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { AppText } from '../common/AppText';
import { ScreenHeader } from '../common/ScreenHeader';

export function TonightHeader() {
  const navigation = useNavigation();

  return (
    <ScreenHeader onClose={navigation.goBack} buttonVariant="overlay">
      <View style={styles.pill}>
        <AppText
          variant="subheading"
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Tonight
        </AppText>
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.artworkOverlay,
  },
});
