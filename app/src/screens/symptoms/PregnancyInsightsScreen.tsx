import { getGestation, getPregnancySpan } from '@moonwren/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { EmptyView, Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useRecord } from '@hooks/useRecords';
import { formatCalendarDate } from '@i18n/formatTime';
import type { RouteProps } from '@navigation/types';
import { useActivePregnancy } from '@screens/pregnancy/hooks/useActivePregnancy';
import { MissingPregnancyScreen } from './components/MissingPregnancyScreen';
import { PregnancyInsights } from './components/PregnancyInsights';

/** The Insights tab, for the active pregnancy. */
export function PregnancyInsightsScreen() {
  const { t } = useTranslation('symptoms');
  const today = useCurrentDate();
  const pregnancy = useActivePregnancy();
  const subtitle = pregnancy && t('week', { week: getGestation(pregnancy.dueDate, today).week });
  return (
    <Screen kind="tab" title={t('insights.title')} subtitle={subtitle}>
      {pregnancy ? (
        <PregnancyInsights pregnancy={pregnancy} />
      ) : (
        <EmptyView
          icon={ChartLine}
          title={t('insights.noPregnancy.title')}
          message={t('insights.noPregnancy.message')}
        />
      )}
    </Screen>
  );
}

export function PastPregnancyInsightsScreen({ route }: RouteProps<'PregnancyInsights'>) {
  const { t } = useTranslation('symptoms');
  const today = useCurrentDate();
  const pregnancy = useRecord('pregnancies', route.params.pregnancyId);
  if (pregnancy === undefined) {
    return <MissingPregnancyScreen />;
  }
  const { start, end = today } = getPregnancySpan(pregnancy);
  const subtitle = t('insights.dateRange', {
    start: formatCalendarDate(start, 'withYear'),
    end: formatCalendarDate(end, 'withYear'),
  });
  return (
    <Screen title={t('insights.title')} subtitle={subtitle}>
      <PregnancyInsights pregnancy={pregnancy} />
    </Screen>
  );
}
