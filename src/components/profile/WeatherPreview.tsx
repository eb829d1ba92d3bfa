import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { StyleSheet, View } from 'react-native';

import rainyCity from '../../assets/rainy-city.webp';
import { colors, gradients, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Image } from '../common/Image';

/** Illustrates how the weather affects suggestions. */
export function WeatherPreview() {
  return (
    <View style={styles.card}>
      <Image source={rainyCity} />
      <Gradient colors={gradients.bottomScrim} style={styles.caption}>
        <View style={styles.overline}>
          <Icon icon={CloudRain} size={14} color="accentText" />
          <AppText variant="overline" color="accentText">
            When it rains
          </AppText>
        </View>
        <AppText variant="heading">A night for neon and drizzle</AppText>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    minHeight: 208,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  caption: { gap: spacing.xs, padding: spacing.lg, paddingTop: 64 },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
