import Archive from 'lucide-react-native/icons/archive';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash-2';

import { AppText } from '../components/common/AppText';
import { OperatorLinks } from '../components/settings/OperatorRows';
import { SettingsPage } from '../components/settings/SettingsPage';
import { TopicList, type Topic } from '../components/settings/TopicList';
import { useServices } from '../store/session/useServices';

const TOPICS: Topic[] = [
  {
    icon: Smartphone,
    title: 'Your things stay on your phone',
    message:
      'Your profile, lists, stars, notes and chats are stored here. We keep no copy.',
  },
  {
    icon: Server,
    title: 'What our server sees',
    message:
      'To answer you, it gets your region, platforms, today’s date, what you search for or look up, the filters you set, and which titles you’ve liked, watched, saved, hidden or had in a digest. It stores none of that. Posters load from wherever the catalogue keeps them.',
  },
  {
    icon: Sparkles,
    title: 'When you ask the film expert',
    message:
      'It also gets your messages, your first name and a few words about the weather. It runs on our own server and forgets each chat as it replies.',
  },
  {
    icon: FileUp,
    title: 'When you import your history',
    message:
      'The file is read on your phone. Only names, years, kinds and ids go to our server for matching, never ratings, dates or notes.',
  },
  {
    icon: MapPin,
    title: 'Your city never leaves',
    message:
      'Your phone downloads the weather for the whole world and picks the nearest station itself.',
  },
  {
    icon: Cloud,
    title: 'Sync uses your own cloud',
    message:
      'If you turn it on, your profile and lists go straight to your iCloud or WebDAV storage, never through us.',
  },
  {
    icon: Archive,
    title: 'Your phone’s backups',
    message:
      'An iPhone’s backup holds your lists, stars, notes, chats and digests, and erasing them here leaves older backups as they are. It never holds your profile or city. Android backups hold nothing of Nightreel.',
  },
  {
    icon: CreditCard,
    title: 'The store handles payment',
    message: 'We never see your card or your store account.',
  },
  {
    icon: Trash,
    title: 'Leave whenever you like',
    message: 'Export your library or erase everything, both from Settings.',
  },
];

export function PrivacyScreen() {
  const { privacyUrl } = useServices().operator;
  return (
    <SettingsPage title="Privacy">
      <AppText variant="titleSmall" role="heading">
        No account. No ads.{'\n'}No trackers.
      </AppText>
      <TopicList topics={TOPICS} />
      <OperatorLinks label="Full privacy policy" url={privacyUrl} />
    </SettingsPage>
  );
}
