import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';

import { useIsOnboarded } from '../../store/profile/useIsOnboarded';
import { formatCount } from '../../utils/text';
import { Button } from '../common/Button';
import { PinnedFooter } from '../common/PinnedFooter';
import { ScrollContent } from '../common/ScrollContent';
import { StatusHero } from '../common/StatusHero';
import { LastImportGroup } from './LastImportGroup';

interface ImportDoneProps {
  titleCount: number;
  onRestart: () => void;
}

export function ImportDone({ titleCount, onRestart }: ImportDoneProps) {
  const navigation = useNavigation();
  const isOnboarded = useIsOnboarded();

  function openLibrary(): void {
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  }

  return (
    <>
      <ScrollContent>
        <StatusHero
          icon={Check}
          tone="success"
          title={
            titleCount > 0
              ? `${formatCount(titleCount, 'title')} imported`
              : 'You’re up to date'
          }
          message="We’ll never suggest anything you’ve watched."
        />
        <LastImportGroup onUndone={onRestart} />
        <Button
          label="Import another file"
          variant="link"
          size="compact"
          onPress={onRestart}
        />
      </ScrollContent>
      <PinnedFooter
        action={
          isOnboarded
            ? { label: 'Open my library', onPress: openLibrary }
            : { label: 'Continue', onPress: navigation.goBack }
        }
      />
    </>
  );
}
