import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';

/** The frame of a scrolling screen that opens from Settings. */
export function SettingsPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
