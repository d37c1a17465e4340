import {
  getDayBounds,
  resolveCycleSettings,
  writeBabyCsv,
  writeCycleCsv,
  writePregnancyCsv,
  type Baby,
  type ExportRange,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useCurrentDate } from '@hooks/useNow';
import { usePlatform, useSession } from '@hooks/useServices';
import { useUser } from '@hooks/useUser';
import { getSymptomLabel } from '@screens/symptoms/symptomLabels';
import { useWellnessPreferences } from '@screens/wellness/hooks/useWellnessPreferences';
import { displayToast } from '@store/toastStore';
import { runStepsAsync } from '@services/runStepsAsync';
import type { ExportSubject } from './useExportSubjects';

/** Keeps a name of four-byte characters within the 255 bytes that file systems allow. */
const FILE_SUBJECT_MAX_LENGTH = 40;

/** Returns a function that writes a subject's CSV and opens the share sheet. */
export function useShareExport() {
  const { t } = useTranslation('export');
  const { database, userId } = useSession();
  const { sharing } = usePlatform();
  const { units, displayName } = useUser();
  const { glucoseUnit } = useWellnessPreferences();
  const today = useCurrentDate();

  function writeBaby(baby: Baby, range: ExportRange) {
    const babyIds = [baby.id];
    const from = range.firstDate && getDayBounds(range.firstDate).dayStart;
    const to = range.lastDate && getDayBounds(range.lastDate).dayEnd;
    const authorNames = new Map<string | undefined, string | undefined>(
      database.queryRecords('memberships').map((member) => [member.userId, member.displayName]),
    ).set(userId, displayName);
    const [ownerName, caregiverName] = [t('unnamedOwner'), t('unnamedCaregiver')];
    return writeBabyCsv({
      baby,
      range,
      units,
      events: database.queryRecords('babyEvents', { babyIds, from, to }),
      schedules: database.queryRecords('medicationSchedules', { babyIds }),
      // An event in the range can name a container from before it.
      containers: database.queryRecords('milkContainers', { babyIds }),
      milkEvents: database.queryRecords('milkContainerEvents', { babyIds, from, to }),
      getAuthorName: (authorId) =>
        authorNames.get(authorId) ?? (authorId === baby.ownerId ? ownerName : caregiverName),
    });
  }

  function writeSubject(subject: ExportSubject, range: ExportRange) {
    if (subject.kind === 'baby') {
      return writeBaby(subject.baby, range);
    }
    const dayLogExport = { dayLogs: database.queryRecords('dayLogs'), range, getSymptomLabel };
    return subject.kind === 'pregnancy'
      ? writePregnancyCsv({
          ...dayLogExport,
          pregnancy: subject.pregnancy,
          events: database.queryRecords('pregnancyEvents'),
          units,
          glucoseUnit,
        })
      : writeCycleCsv({
          ...dayLogExport,
          periods: database.queryRecords('periods'),
          pregnancies: database.queryRecords('pregnancies'),
          settings: resolveCycleSettings(userId, database.queryRecords('cycleSettings')),
          today,
        });
  }

  function getFileName({ label }: ExportSubject, { firstDate, lastDate = today }: ExportRange) {
    return t('fileName', {
      subject: [...label].slice(0, FILE_SUBJECT_MAX_LENGTH).join(''),
      dates: firstDate ? t('dateRange', { first: firstDate, last: lastDate }) : lastDate,
    });
  }

  return async function shareExport(subject: ExportSubject, range: ExportRange): Promise<void> {
    try {
      await database.waitForHistory();
      const { content, rowCount } = await runStepsAsync(writeSubject(subject, range));
      await sharing.shareFile({ name: getFileName(subject, range), mimeType: 'text/csv', content });
      displayToast({ message: t('done', { count: rowCount }) });
    } catch {
      displayToast({ message: t('failed'), isError: true });
    }
  };
}
