import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Wordmark } from '../../src/components/common/Wordmark';
import { colors, spacing } from '../../src/constants/theme';
import { DevPanel } from '../panel/DevPanel';
import { NotificationSection } from '../panel/NotificationSection';
import { PanelChoice } from '../panel/PanelChoice';
import { PanelSection } from '../panel/PanelSection';
import { formatPhoneSize, MEDIUM_PHONE, PHONE_MODELS } from './phoneModels';
import type { PreviewControls } from './previewWindow';

const BEZEL_WIDTH = 8;

/**
 * Runs the app in a frame, so that its window dimensions, sheets and modals are
 * those of a phone.
 */
export function DesktopPreview(): ReactElement {
  const [size, setSize] = useState(formatPhoneSize(MEDIUM_PHONE));
  const [controls, setControls] = useState<PreviewControls>();
  const { width, height, cornerRadius } =
    PHONE_MODELS.find(model => formatPhoneSize(model) === size) ?? MEDIUM_PHONE;
  const availableHeight = useWindowDimensions().height - 2 * spacing.xxl;

  return (
    <View style={styles.page}>
      <iframe
        title="Nightreel app"
        src={window.location.href}
        style={{
          ...frameStyle,
          width,
          height: Math.min(height, availableHeight),
          borderRadius: cornerRadius,
        }}
        onLoad={event =>
          setControls(event.currentTarget.contentWindow?.nightreelDev)
        }
      />
      <View style={[styles.panel, { height: availableHeight }]}>
        <Wordmark size={32} />
        {controls && (
          <DevPanel controls={controls}>
            <NotificationSection controls={controls} />
            <PanelSection title="Phone">
              <PanelChoice
                label="Screen size"
                options={PHONE_MODELS.map(formatPhoneSize)}
                getValue={() => size}
                onSelect={setSize}
              />
            </PanelSection>
          </DevPanel>
        )}
      </View>
    </View>
  );
}

const frameStyle: CSSProperties = {
  flexShrink: 0,
  border: 0,
  boxShadow: `0 0 0 ${BEZEL_WIDTH}px ${colors.controlBackground}`,
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    backgroundColor: colors.background,
  },
  panel: { flexShrink: 1, width: 400, gap: spacing.lg },
});
