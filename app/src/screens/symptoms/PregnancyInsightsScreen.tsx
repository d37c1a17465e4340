import { getGestation } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useRecord } from '@hooks/useRecords';
import type { RouteProps } from '@navigation/types';
import { NoPregnancyView } from '@screens/pregnancy/components/NoPregnancyView';
import { formatPregnancySpan } from '@screens/pregnancy/formatPregnancy';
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
      {pregnancy ? <PregnancyInsights pregnancy={pregnancy} /> : <NoPregnancyView />}
    </Screen>
  );
}

export function PastPregnancyInsightsScreen({ route }: RouteProps<'PregnancyInsights'>) {
  const { t } = useTranslation('symptoms');
  const pregnancy = useRecord('pregnancies', route.params.pregnancyId);
  if (pregnancy === undefined) {
    return <MissingPregnancyScreen />;
  }
  return (
    <Screen title={t('insights.title')} subtitle={formatPregnancySpan(pregnancy)}>
      <PregnancyInsights pregnancy={pregnancy} />
    </Screen>
  );
}
