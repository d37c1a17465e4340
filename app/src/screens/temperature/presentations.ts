import Thermometer from 'lucide-react-native/icons/thermometer';
import type { EventPresentations } from '@screens/entries/types';

export const temperaturePresentations: EventPresentations<'temperature'> = {
  temperature: {
    icon: Thermometer,
    category: 'health',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
};
