import { usePushScreen } from './usePushScreen';

export function useOpenPerson(): (name: string) => void {
  const pushScreen = usePushScreen();
  return name => pushScreen('Person', { name });
}
