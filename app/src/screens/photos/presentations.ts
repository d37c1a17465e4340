import Camera from 'lucide-react-native/icons/camera';
import type { EventPresentations } from '@screens/entries/types';
import { formatPhotoTitle } from './formatPhoto';
import { PhotoForm } from './PhotoForm';

export const photosPresentations: EventPresentations<'photo'> = {
  photo: {
    icon: Camera,
    category: 'health',
    getTitle: formatPhotoTitle,
    getSummary: () => undefined,
    Form: PhotoForm,
  },
};
