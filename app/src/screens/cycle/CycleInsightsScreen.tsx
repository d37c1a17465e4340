import { useTranslation } from 'react-i18next';
import { LoadingView, Screen } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { PatternsCard } from '@screens/ai/PatternsCard';
import { CycleHealthCard } from './components/CycleHealthCard';
import { CycleLengthCard } from './components/CycleLengthCard';
import { CycleLinks } from './components/CycleLinks';
import { useCycleHistory } from './hooks/useCycleHistory';

export function CycleInsightsScreen() {
  const { t } = useTranslation();
  const history = useCycleHistory();
  const hasCompletedPull = useDatabaseStatus((status) => status.hasCompletedPull);
  return (
    <Screen kind="tab" title={t('tabs.Insights')}>
      {hasCompletedPull || history.cycles.length > 0 ? (
        <>
          <CycleLengthCard history={history} />
          <CycleHealthCard cycles={history.cycles} />
          <PatternsCard />
          <CycleLinks periodCount={history.cycles.length} />
        </>
      ) : (
        <LoadingView message={t('restoring')} />
      )}
    </Screen>
  );
}
