import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleX from 'lucide-react-native/icons/circle-x';
import Crown from 'lucide-react-native/icons/crown';
import Gift from 'lucide-react-native/icons/gift';
import Receipt from 'lucide-react-native/icons/receipt';
import Tv from 'lucide-react-native/icons/tv';

import { AppText } from '../components/common/AppText';
import { OperatorLinks } from '../components/settings/OperatorRows';
import { SettingsPage } from '../components/settings/SettingsPage';
import { TopicList, type Topic } from '../components/settings/TopicList';
import { useServices } from '../store/session/useServices';

const TOPICS: Topic[] = [
  {
    icon: Crown,
    title: 'What you get',
    message:
      'Premium unlocks Ask and the evening digest. Everything else is free, and your lists stay yours if you leave.',
  },
  {
    icon: Gift,
    title: 'One free trial',
    message:
      'Each store account gets one. It becomes a paid plan unless you cancel at least 24 hours before it ends.',
  },
  {
    icon: CalendarSync,
    title: 'Payment and renewal',
    message:
      'The store charges your account at the price it shows you. Your plan renews each month or year, unless you cancel at least 24 hours before the period ends.',
  },
  {
    icon: CircleX,
    title: 'Cancelling',
    message:
      'Use Manage subscription in Settings, and keep Premium until the period ends. Deleting the app or erasing your data does not cancel it.',
  },
  {
    icon: Receipt,
    title: 'Refunds',
    message:
      'The store handles refunds under its own terms, which also cover your use of the app. Your legal rights are not affected.',
  },
  {
    icon: Tv,
    title: 'Streaming is separate',
    message:
      'Nightreel plays nothing itself and includes no streaming subscription. Catalogues change, so a title may have moved by the time you tap Watch.',
  },
];

export function TermsScreen() {
  const { termsUrl } = useServices().operator;
  return (
    <SettingsPage title="Terms">
      <AppText variant="titleSmall" role="heading">
        Premium, in plain words
      </AppText>
      <TopicList topics={TOPICS} />
      <OperatorLinks label="Full terms of use" url={termsUrl} />
    </SettingsPage>
  );
}
