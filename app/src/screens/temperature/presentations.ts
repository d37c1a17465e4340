import Thermometer from 'lucide-react-native/icons/thermometer';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import type { EventPresentations } from '@screens/entries/types';
import { formatReadingDetails, formatTemperature } from './formatReading';
import { TemperatureForm } from './TemperatureForm';

export const temperaturePresentations: EventPresentations<'temperature'> = {
  temperature: {
    icon: Thermometer,
    category: 'health',
    getTitle: ({ tempC }, units) =>
      joinDetails(i18n.t('temperature:temperature'), formatTemperature(tempC, units)),
    getSummary: formatReadingDetails,
    Form: TemperatureForm,
  },
};
