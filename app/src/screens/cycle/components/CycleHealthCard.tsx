import { listCompleteCycles, listCycleFlags, type Cycle } from '@moonwren/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Notice, Panel } from '@components/ui';
import { BadgeSummary } from './BadgeSummary';

export function CycleHealthCard({ cycles }: { cycles: readonly Cycle[] }) {
  const { t } = useTranslation('cycle', { keyPrefix: 'insights' });
  const flags = listCycleFlags(cycles);
  if (flags.length === 0 && listCompleteCycles(cycles).length === 0) {
    return null;
  }
  return (
    <Panel title={t('healthTitle')}>
      {flags.length > 0 ? (
        <BadgeSummary icon={Stethoscope} title={t('flagsTitle')} summary={t('flagsAdvice')} />
      ) : (
        <BadgeSummary
          icon={CircleCheck}
          accent="growth"
          title={t('noFlagsTitle')}
          summary={t('noFlags')}
        />
      )}
      {flags.map(({ kind, dayCount, limit }) => (
        <Notice key={kind} accent="warning" message={t(`flag.${kind}`, { dayCount, limit })} />
      ))}
    </Panel>
  );
}
