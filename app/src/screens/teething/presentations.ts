import Smile from 'lucide-react-native/icons/smile';
import type { EventPresentations } from '@screens/entries/types';

export const teethingPresentations: EventPresentations<'teething'> = {
  teething: {
    icon: Smile,
    category: 'health',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
};
