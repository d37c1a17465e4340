import Beaker from 'lucide-react-native/icons/beaker';
import type { EventPresentations } from '@screens/entries/types';

export const pumpingPresentations: EventPresentations<'pump'> = {
  pump: {
    icon: Beaker,
    category: 'pump',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
};
