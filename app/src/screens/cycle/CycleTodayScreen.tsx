import { getCyclePrediction, getPeriodAction } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '@components/ui';
import { ModeTodayHeader } from '@screens/babies/ModeTodayHeader';
import { DueMedicines } from '@screens/medications/DueMedicines';
import { MaternalWarnings } from '@screens/pregnancy/MaternalWarnings';
import { PostpartumCard } from '@screens/pregnancy/PostpartumCard';
import { SharingNotices } from '@screens/sharing/SharingNotices';
import { CycleCard } from './components/CycleCard';
import { ForecastPanel } from './components/ForecastPanel';
import { NoPredictionCard } from './components/NoPredictionCard';
import { PeriodActions } from './components/PeriodActions';
import { TodayLinks } from './components/TodayLinks';
import { useCycleHistory } from './hooks/useCycleHistory';

export function CycleTodayScreen() {
  const { t } = useTranslation('cycle');
  const history = useCycleHistory();
  const prediction = getCyclePrediction(history);
  const action = getPeriodAction(history);
  return (
    <Screen
      kind="tab"
      header={<ModeTodayHeader title={t('title')} shortTitle={t('shortTitle')} />}
      footer={action && <PeriodActions history={history} action={action} />}>
      <MaternalWarnings />
      <SharingNotices />
      <DueMedicines />
      {prediction ? (
        <>
          <CycleCard prediction={prediction} today={history.today} />
          {prediction.daysUntilPeriod < 0 && <Notice message={t('nextPeriod.lateAdvice')} />}
          <ForecastPanel history={history} />
        </>
      ) : (
        <NoPredictionCard history={history} />
      )}
      <TodayLinks today={history.today} />
      <PostpartumCard />
    </Screen>
  );
}
