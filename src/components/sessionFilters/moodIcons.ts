import Brain from 'lucide-react-native/icons/brain';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import Coffee from 'lucide-react-native/icons/coffee';
import Ghost from 'lucide-react-native/icons/ghost';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import Leaf from 'lucide-react-native/icons/leaf';
import Mountain from 'lucide-react-native/icons/mountain';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Shapes from 'lucide-react-native/icons/shapes';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';
import Droplet from 'lucide-react-native/icons/droplet';
import Hourglass from 'lucide-react-native/icons/hourglass';

/** The moods offered, in display order. The icon stands in for missing artwork. */
export const MOOD_ICONS = {
  cosy: Coffee,
  funny: Laugh,
  thrilling: Zap,
  epic: Mountain,
  moving: Droplet,
  'feel-good': Sun,
  romantic: Heart,
  'mind-bending': Brain,
  gentle: Leaf,
  uplifting: Rainbow,
  quirky: Shapes,
  tense: Hourglass,
  scary: Ghost,
  dark: CloudMoon,
};
