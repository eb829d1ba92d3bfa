import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SectionHeading } from '../common/SectionHeading';

/** Longer text than this always fills more than `COLLAPSED_LINE_COUNT` lines. */
const MAX_UNCOLLAPSED_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 5;

export function Synopsis({ text }: { text: string }) {
  const [isCollapsed, setIsCollapsed] = useState(
    text.length > MAX_UNCOLLAPSED_LENGTH,
  );

  return (
    <View>
      <SectionHeading heading="About" />
      <AppText
        color="textBody"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isCollapsed && (
        <Button
          label="Read more"
          variant="link"
          size="compact"
          onPress={() => setIsCollapsed(false)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
