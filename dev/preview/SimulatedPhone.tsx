import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { findPhoneModel } from './phoneModels';
import { SystemBars } from './SystemBars';

/** Provides the safe area and system bars of a phone as wide as the window. */
export function SimulatedPhone({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const model = findPhoneModel(width);
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = useMemo(
    () => ({
      top: model.topInset,
      right: 0,
      bottom: model.bottomInset,
      left: 0,
    }),
    [model],
  );

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        <SystemBars model={model} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
