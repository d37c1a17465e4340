import { findActivePregnancy, isRecoveryDate, type CycleHistory } from '@moonwren/core';
import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { EmptyView, LoadingView, Panel } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { useUpdateUser } from '@hooks/useUser';
import { i18n } from '@i18n/i18n';

function getInactiveReason({ cycles, pregnancies, today }: CycleHistory) {
  if (findActivePregnancy(pregnancies)) {
    return 'pregnant';
  }
  if (isRecoveryDate(pregnancies, today)) {
    return 'recovery';
  }
  return cycles.length + pregnancies.length > 0 ? 'awaitingPeriod' : 'noPeriod';
}

/** This card can follow a pregnancy loss, so it mentions a pregnancy only while one is active. */
export function NoPredictionCard({ history }: { history: CycleHistory }) {
  const { t } = useTranslation('cycle', { keyPrefix: 'inactive' });
  const hasCompletedPull = useDatabaseStatus((status) => status.hasCompletedPull);
  const updateUser = useUpdateUser();
  if (!hasCompletedPull) {
    return <LoadingView message={i18n.t('restoring')} />;
  }
  const reason = getInactiveReason(history);
  const action = { label: t('pregnant.action'), onPress: () => updateUser({ mode: 'pregnant' }) };
  return (
    <Panel>
      <EmptyView
        icon={reason === 'noPeriod' ? Droplet : Moon}
        accent={reason === 'noPeriod' ? 'menstrual' : 'brand'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={reason === 'pregnant' ? action : undefined}
      />
    </Panel>
  );
}
