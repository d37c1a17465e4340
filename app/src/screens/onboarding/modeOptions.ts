import type { Mode } from '@moonwren/core';
import Baby from 'lucide-react-native/icons/baby';
import Orbit from 'lucide-react-native/icons/orbit';
import Sprout from 'lucide-react-native/icons/sprout';

export const MODE_OPTIONS = {
  cycle: { icon: Orbit, accent: 'menstrual', setupRoute: 'CycleSetup' },
  pregnant: { icon: Sprout, accent: 'brand', setupRoute: 'NewPregnancy' },
  baby: { icon: Baby, accent: 'feed', setupRoute: 'BabySetup' },
} as const satisfies Record<Mode, object>;
