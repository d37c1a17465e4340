import Smile from 'lucide-react-native/icons/smile';
import { i18n } from '@i18n/i18n';
import type { EventPresentations } from '@screens/entries/types';
import { formatTeethingSummary } from './formatTeething';
import { TeethingForm } from './TeethingForm';

export const teethingPresentations: EventPresentations<'teething'> = {
  teething: {
    icon: Smile,
    category: 'health',
    getTitle: ({ tooth }) => i18n.t(tooth ? 'teething:newTooth' : 'teething:teething'),
    getSummary: formatTeethingSummary,
    Form: TeethingForm,
  },
};
