import { useEffect, useState, type ReactElement } from 'react';
import { DevSettings, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../src/constants/theme';
import type { DevControls } from '../devControls';
import { DevPanel } from './DevPanel';
import { PanelButton } from './PanelButton';

/** Shows the dev panel on a phone, from an item in React Native's dev menu. */
export function DevPanelModal({
  controls,
}: {
  controls: DevControls;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { top, bottom } = useSafeAreaInsets();
  const closeModal = () => setIsOpen(false);

  useEffect(() => {
    DevSettings.addMenuItem('Open dev panel', () => setIsOpen(true));
  }, []);

  return (
    <Modal visible={isOpen} animationType="slide" onRequestClose={closeModal}>
      <View
        style={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
      >
        <PanelButton label="Close" onPress={closeModal} />
        <DevPanel controls={controls} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
});
