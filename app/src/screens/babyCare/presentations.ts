import Droplets from 'lucide-react-native/icons/droplets';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import type { EventPresentations } from '@screens/entries/types';

export const babyCarePresentations: EventPresentations<
  'feed_breast' | 'feed_bottle' | 'sleep' | 'diaper'
> = {
  feed_breast: {
    icon: Milk,
    category: 'feed',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
  feed_bottle: {
    icon: Milk,
    category: 'feed',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
  sleep: {
    icon: Moon,
    category: 'sleep',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
  diaper: {
    icon: Droplets,
    category: 'diaper',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
};
