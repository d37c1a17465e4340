import Camera from 'lucide-react-native/icons/camera';
import type { EventPresentations } from '@screens/entries/types';

export const photosPresentations: EventPresentations<'photo'> = {
  photo: {
    icon: Camera,
    category: 'health',
    getTitle: (event) => event.type,
    getSummary: () => undefined,
    Form: () => null,
  },
};
