import BookOpen from 'lucide-react-native/icons/book-open';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import Tv from 'lucide-react-native/icons/tv';
import Type from 'lucide-react-native/icons/type';

import { SettingsPage } from '../components/settings/SettingsPage';
import { TopicList, type Topic } from '../components/settings/TopicList';

const TOPICS: Topic[] = [
  {
    icon: BookOpen,
    title: 'The guide',
    message:
      'Pitches, reviews, stories and content notes come from Nightreel’s own guide, which is model-written: a language model wrote it, and it can be wrong.',
  },
  {
    icon: Palette,
    title: 'Artwork',
    message:
      'Nightreel’s illustrations and sample posters are original, not official. Some silhouettes come from game-icons.net (CC BY 3.0), recoloured and combined.',
  },
  {
    icon: Type,
    title: 'Fonts',
    message:
      'Inter and Inter Tight, and on the posters Anton, Cinzel, Josefin Sans, Londrina Solid and Playfair Display (SIL Open Font License 1.1), and Syncopate (Apache License 2.0).',
  },
  { icon: Shapes, title: 'Icons', message: 'Lucide (ISC License).' },
  {
    icon: Tv,
    title: 'Platforms',
    message:
      'Marks come from Simple Icons (CC0). Names and marks belong to their owners, who don’t endorse Nightreel.',
  },
  {
    icon: MapPin,
    title: 'Cities',
    message: 'GeoNames, geonames.org (CC BY 4.0).',
  },
  {
    icon: CloudSun,
    title: 'Weather',
    message: 'METAR reports from airport weather stations around the world.',
  },
];

export function CreditsScreen() {
  return (
    <SettingsPage title="Credits">
      <TopicList topics={TOPICS} />
    </SettingsPage>
  );
}
