import { useTranslation } from 'react-i18next';
import { Screen } from '@components/ui';
import { PatternsCard } from '@screens/ai/PatternsCard';
import { CycleHealthCard } from './components/CycleHealthCard';
import { CycleLengthCard } from './components/CycleLengthCard';
import { CycleLinks } from './components/CycleLinks';
import { useCycleHistory } from './hooks/useCycleHistory';

export function CycleInsightsScreen() {
  const { t } = useTranslation();
  const history = useCycleHistory();
  return (
    <Screen kind="tab" title={t('tabs.Insights')}>
      <CycleLengthCard history={history} />
      <CycleHealthCard cycles={history.cycles} />
      <PatternsCard />
      <CycleLinks periodCount={history.cycles.length} />
    </Screen>
  );
}
