import { StyleSheet, View } from 'react-native';

import { fonts } from '../../constants/theme';
import { AppText } from './AppText';
import { LogoMark } from './LogoMark';

/** The mark and the name. `size` is the mark's side. */
export function Wordmark({ size = 26 }: { size?: number }) {
  return (
    <View style={styles.row}>
      <LogoMark size={size} />
      <AppText
        maxFontSizeMultiplier={1}
        style={[styles.name, { fontSize: size * 0.8, lineHeight: size }]}
      >
        Nightreel
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { fontFamily: fonts.headingExtraBold, letterSpacing: -0.2 },
});
