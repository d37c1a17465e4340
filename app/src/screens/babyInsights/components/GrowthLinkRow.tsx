import { listGrowthPoints, listMeasurements, type Baby } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/ui';
import { useBabyEvents } from '@hooks/useRecords';
import { useUnits } from '@hooks/useUser';
import { formatBabyWeight } from '@i18n/formatQuantity';
import { joinDetails } from '@i18n/joinDetails';
import { formatMeasurement, formatPercentile } from '@screens/growth/formatGrowth';

/** The latest measurement. A tap opens the growth charts. */
export function GrowthLinkRow({ baby }: { baby: Baby }) {
  const { t } = useTranslation('babyInsights', { keyPrefix: 'growth' });
  const navigation = useNavigation();
  const units = useUnits();
  const events = useBabyEvents({ babyIds: [baby.id], types: ['growth'], limit: 1 });
  const [measurement] = events.flatMap(listMeasurements);
  const summary = measurement
    ? joinDetails(
        measurement.measure === 'weight'
          ? formatBabyWeight(measurement.value, units)
          : formatMeasurement(measurement, units),
        ...listGrowthPoints(baby, measurement.measure, events).map(formatPercentile),
      )
    : t('empty');
  return (
    <ListRow
      icon={Scale}
      accent="growth"
      title={t('title')}
      summary={summary}
      onPress={() => navigation.navigate('Growth')}
    />
  );
}
