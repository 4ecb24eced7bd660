import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';

import type { SessionKind } from '@/shared/constants/sessionKinds';

export const SESSION_ICONS: Record<SessionKind, LucideIcon> = {
  focus: Timer,
  breathe: Wind,
  sleep: Moon,
};
