import {
  findActivePregnancy,
  getPregnancySpan,
  type Baby,
  type Mode,
  type Pregnancy,
} from '@moonwren/core';
import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useBabies, useSelectedBaby } from '@hooks/useBabies';
import { useRecords } from '@hooks/useRecords';
import { useUser } from '@hooks/useUser';
import { formatCalendarDate } from '@i18n/formatTime';

const CYCLE_SUBJECT_ID = 'cycle';

export type ExportSubject = { id: string; label: string } & (
  { kind: 'baby'; baby: Baby } | { kind: 'pregnancy'; pregnancy: Pregnancy } | { kind: 'cycle' }
);

/** Everything that the user can export, and the id of the subject that her mode shows. */
export function useExportSubjects(): { subjects: ExportSubject[]; defaultId?: string } {
  const { t } = useTranslation('export');
  const { mode } = useUser();
  const babies = useBabies();
  const selectedBaby = useSelectedBaby().baby;
  const pregnancies = orderBy(useRecords('pregnancies'), ['dueDate'], ['desc']);
  const hasPeriod = useRecords('periods', { limit: 1 }).length > 0;
  const hasDayLog = useRecords('dayLogs', { limit: 1 }).length > 0;

  function getPregnancyLabel(pregnancy: Pregnancy): string {
    const { end } = getPregnancySpan(pregnancy);
    return end ? t('pastPregnancy', { month: formatCalendarDate(end, 'month') }) : t('pregnancy');
  }

  const subjects: ExportSubject[] = [
    ...babies.map((baby) => ({ kind: 'baby' as const, id: baby.id, label: baby.name, baby })),
    ...pregnancies.map((pregnancy) => ({
      kind: 'pregnancy' as const,
      id: pregnancy.id,
      label: getPregnancyLabel(pregnancy),
      pregnancy,
    })),
  ];
  if (mode === 'cycle' || hasPeriod || hasDayLog) {
    subjects.push({ kind: 'cycle', id: CYCLE_SUBJECT_ID, label: t('cycle') });
  }
  const defaultIds: Record<Mode, string | undefined> = {
    baby: selectedBaby?.id,
    pregnant: findActivePregnancy(pregnancies)?.id,
    cycle: CYCLE_SUBJECT_ID,
  };
  return { subjects, defaultId: mode && defaultIds[mode] };
}
