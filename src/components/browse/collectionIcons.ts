import Brain from 'lucide-react-native/icons/brain';
import Car from 'lucide-react-native/icons/car';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import Ghost from 'lucide-react-native/icons/ghost';
import HatGlasses from 'lucide-react-native/icons/hat-glasses';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Rocket from 'lucide-react-native/icons/rocket';
import Search from 'lucide-react-native/icons/search';
import Skull from 'lucide-react-native/icons/skull';
import Sofa from 'lucide-react-native/icons/sofa';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import type { LucideIcon } from 'lucide-react-native';

import type { EmblemStyle } from '../title/Emblem';

const ICONS_BY_COLLECTION_ID: Record<string, LucideIcon> = {
  comfort: Sofa,
  'mind-benders': Brain,
  'one-location': DoorClosed,
  heists: KeyRound,
  'good-cry': Droplet,
  whodunits: Search,
  'coming-of-age': Sprout,
  'true-stories': Newspaper,
  'date-night': Heart,
  family: Users,
  'creeping-dread': Ghost,
  'dark-comedies': Skull,
  'feast-for-the-eyes': Eye,
  underdogs: Trophy,
  'cult-classics': Star,
  'out-of-this-world': Rocket,
  spies: HatGlasses,
  'on-the-road': Car,
  'queer-stories': Rainbow,
  'end-of-the-world': Flame,
  'one-more-episode': Tv,
  'hidden-gems': Gem,
};

/** Returns the emblem that stands in for a collection's missing artwork. */
export function getCollectionEmblem(collectionId: string): EmblemStyle {
  return {
    icon: ICONS_BY_COLLECTION_ID[collectionId] ?? Clapperboard,
    colorIndex: Object.keys(ICONS_BY_COLLECTION_ID).indexOf(collectionId) + 1,
  };
}
