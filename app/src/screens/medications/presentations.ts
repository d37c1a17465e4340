import { upperFirst } from 'es-toolkit';
import Pill from 'lucide-react-native/icons/pill';
import type { EventPresentations } from '@screens/entries/types';
import { formatDoseTitle, formatUnstatedIngredients } from './formatMedicine';
import { MedicationForm } from './MedicationForm';

export const medicationsPresentations: EventPresentations<'medication'> = {
  medication: {
    icon: Pill,
    category: 'health',
    getTitle: formatDoseTitle,
    getSummary(dose) {
      const ingredients = formatUnstatedIngredients(dose);
      return ingredients && upperFirst(ingredients);
    },
    Form: MedicationForm,
  },
};
