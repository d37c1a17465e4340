import { listMeasurements } from '@moonwren/core';
import Scale from 'lucide-react-native/icons/scale';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import type { EventPresentations } from '@screens/entries/types';
import { formatGrowthValue, formatMeasurement } from './formatGrowth';
import { GrowthForm } from './GrowthForm';

export const growthPresentations: EventPresentations<'growth'> = {
  growth: {
    icon: Scale,
    category: 'growth',
    getTitle: (event, units) => {
      const [first] = listMeasurements(event);
      return first === undefined
        ? i18n.t('growth:entry')
        : joinDetails(
            i18n.t(`growth:measure.${first.measure}`),
            formatGrowthValue(first.measure, first.value, units),
          );
    },
    getSummary: (event, units) => {
      const others = listMeasurements(event).slice(1);
      return joinDetails(...others.map((measurement) => formatMeasurement(measurement, units)));
    },
    Form: GrowthForm,
  },
};
