import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileUp from 'lucide-react-native/icons/file-up';
import Star from 'lucide-react-native/icons/star';
import Tv from 'lucide-react-native/icons/tv';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MAX_FILE_MEGABYTES } from '../../domain/history/limits';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { ScrollContent } from '../common/ScrollContent';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { PosterStack } from '../title/PosterStack';
import { LastImportGroup } from './LastImportGroup';
import { PinnedFooter } from '../common/PinnedFooter';

const SOURCES = [
  {
    icon: Clapperboard,
    label: 'Letterboxd',
    description: 'Settings › Data › Export your data',
  },
  {
    icon: Star,
    label: 'IMDb',
    description: 'Your ratings or Watchlist › Export',
  },
  {
    icon: Tv,
    label: 'Netflix',
    description: 'Viewing activity › Download all',
  },
  {
    icon: CircleCheck,
    label: 'Trakt',
    description: 'Settings › Data › Export',
  },
  {
    icon: CalendarCheck,
    label: 'TV Time',
    description: 'The export that its support team sends',
  },
  {
    icon: Archive,
    label: 'Nightreel',
    description: 'Settings › Export a backup',
  },
];

interface ImportStartProps {
  isPicking?: boolean;
  onPick: () => void;
}

export function ImportStart({ isPicking, onPick }: ImportStartProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <>
      <ScrollContent>
        <View style={styles.hero}>
          {!isShortWindow && (
            <View style={styles.posters}>
              <PosterStack
                content={['jaws', 'casablanca', 'alien']}
                width={84}
              />
            </View>
          )}
          <AppText variant="titleSmall" role="heading" align="center">
            Bring what you’ve seen
          </AppText>
          <AppText color="textSecondary" align="center">
            We’ll never suggest it again, and your ratings sharpen every pick.
          </AppText>
        </View>
        <LastImportGroup />
        <SettingsGroup
          title="Where to get your file"
          footer={`Export from the service’s website. Files can be up to ${MAX_FILE_MEGABYTES} MB, and you’ll review it first.`}
        >
          {SOURCES.map(source => (
            <SettingsRow key={source.label} {...source} />
          ))}
        </SettingsGroup>
      </ScrollContent>
      <PinnedFooter
        status="From your file, only names, years, kinds and ids go to our server. Never ratings, dates or notes."
        action={{
          label: 'Choose a file',
          icon: FileUp,
          isLoading: isPicking,
          onPress: onPick,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingVertical: spacing.sm },
  posters: { paddingBottom: spacing.md },
});
