import Scale from 'lucide-react-native/icons/scale';
import type { EventPresentations } from '@screens/entries/types';

export const growthPresentations: EventPresentations<'growth'> = {
  growth: {
    icon: Scale,
    category: 'growth',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
};
