import Pill from 'lucide-react-native/icons/pill';
import type { EventPresentations } from '@screens/entries/types';

export const medicationsPresentations: EventPresentations<'medication'> = {
  medication: {
    icon: Pill,
    category: 'health',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
};
