import {
  isDoseDue,
  isSameMedicine,
  type Instant,
  type MedicationSchedule,
  type MedicineStatus,
} from '@moonwren/core';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListRow, Typography } from '@components/ui';
import { joinDetails } from '@i18n/joinDetails';
import { useIsCompactWindow } from '@theme/WindowWidthContext';
import { formatDoseTime, formatMedicineName, joinNumberAndUnit } from '../formatMedicine';
import { useDoseAttribution } from '../hooks/useDoseAttribution';
import { useMarkGiven } from '../hooks/useMarkGiven';

interface MedicineStatusRowProps {
  status: MedicineStatus;
  now: Instant;
  /** Shown when the list covers several babies. */
  babyName?: string;
  /** Omits the dose count and, from a dose that is due, the last dose. */
  isCompact?: boolean;
  /** Without it the row is read-only and has no "Mark given" button. */
  onPress?(): void;
}

function MarkGivenButton({ schedule, name }: { schedule: MedicationSchedule; name: string }) {
  const { t } = useTranslation('medications');
  const markGiven = useMarkGiven();
  return (
    <ActionButton
      accent="health"
      label={t('markGiven')}
      aria-label={t('markGivenLabel', { name })}
      onPress={() => markGiven(schedule)}
    />
  );
}

function NextDoseLine({ status, now }: Pick<MedicineStatusRowProps, 'status' | 'now'>) {
  const { t } = useTranslation('medications');
  const { dueAt, notBefore } = status;
  return (
    <>
      {notBefore !== undefined && (
        <Typography variant="label" tone="warning">
          {t('status.notBefore', { time: formatDoseTime(notBefore, now) })}
        </Typography>
      )}
      {dueAt !== undefined && dueAt !== notBefore && (
        <Typography variant="label" tone={isDoseDue(status, now) ? 'health' : 'textSoft'}>
          {t(dueAt <= now ? 'status.dueSince' : 'status.due', { time: formatDoseTime(dueAt, now) })}
        </Typography>
      )}
    </>
  );
}

/** A medicine's last dose, who gave it, its doses in 24 hours and when the next can be given. */
export function MedicineStatusRow({
  status,
  now,
  babyName,
  isCompact,
  onPress,
}: MedicineStatusRowProps) {
  const { t } = useTranslation('medications');
  const isCompactWindow = useIsCompactWindow();
  const getAttribution = useDoseAttribution();
  const { medicine, schedule, lastDose, doseCount, notBefore, canMarkGiven } = status;
  const summary = lastDose
    ? t(isSameMedicine(lastDose, medicine) ? 'status.given' : 'status.otherGiven', {
        name: lastDose.medName,
        ...getAttribution(lastDose, now),
      })
    : t('status.noDoses');
  const dueSchedule = canMarkGiven && onPress ? schedule : undefined;
  return (
    <ListRow
      icon={isCompactWindow ? undefined : Pill}
      accent={notBefore === undefined ? 'health' : 'warning'}
      title={joinDetails(
        babyName,
        formatMedicineName(medicine),
        joinNumberAndUnit(dueSchedule?.dose),
      )}
      summary={isCompact && dueSchedule ? undefined : summary}
      onPress={onPress}
      action={
        dueSchedule && (
          <MarkGivenButton schedule={dueSchedule} name={joinDetails(babyName, medicine.medName)} />
        )
      }>
      {doseCount > 0 && !isCompact && (
        <Typography variant="detail" tone="textSoft">
          {t('status.doseCount', { count: doseCount })}
        </Typography>
      )}
      <NextDoseLine status={status} now={now} />
    </ListRow>
  );
}
