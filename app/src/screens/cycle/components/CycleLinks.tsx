import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { ListPanel, ListRow } from '@components/ui';
import { useCycleSettings } from '../hooks/useCycleHistory';

export function CycleLinks({ periodCount }: { periodCount: number }) {
  const { t } = useTranslation('cycle');
  const { navigate } = useNavigation();
  const { avgCycleLen, avgPeriodLen } = useCycleSettings();
  return (
    <ListPanel>
      <ListRow
        icon={Droplet}
        accent="menstrual"
        title={t('periods.title')}
        summary={t('periods.count', { count: periodCount })}
        onPress={() => navigate('Periods')}
      />
      <ListRow
        icon={CalendarCog}
        title={t('lengths.title')}
        summary={t('lengths.summary', { avgCycleLen, avgPeriodLen })}
        onPress={() => navigate('CycleLengths')}
      />
    </ListPanel>
  );
}
