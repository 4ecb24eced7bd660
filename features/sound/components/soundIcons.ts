import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplets from 'lucide-react-native/icons/droplets';
import Flower from 'lucide-react-native/icons/flower-2';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import Piano from 'lucide-react-native/icons/piano';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';

import type { Sound } from '../catalogue';

export const SOUND_ICONS: Record<Sound['id'], LucideIcon> = {
  'rain-on-leaves': CloudRain,
  'slow-waves': Waves,
  'garden-stream': Droplets,
  'summer-night': MoonStar,
  'wind-in-the-pines': Wind,
  'paper-lantern': Piano,
  'moon-on-water': Music,
  'koto-garden': Flower,
};
