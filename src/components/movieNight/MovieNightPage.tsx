import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface MovieNightPageProps {
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of the views that show no card. */
export function MovieNightPage({ action, children }: MovieNightPageProps) {
  const navigation = useNavigation();

  return (
    <Screen hasHeaderGradient>
      <ScreenHeader
        title="Movie night"
        onClose={navigation.goBack}
        buttonVariant="overlay"
        action={action}
      />
      {children}
    </Screen>
  );
}
