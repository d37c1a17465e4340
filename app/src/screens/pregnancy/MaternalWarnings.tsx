import {
  findActivePregnancy,
  findDayLogWarnings,
  findPostpartumPregnancy,
  getLogContext,
  type LogContext,
} from '@moonwren/core';
import { useCurrentDate } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';
import { DayLogWarningNotice } from '@screens/symptoms/components/DayLogWarningNotice';
import { useRecentDayLogs } from '@screens/symptoms/hooks/useRecentDayLogs';
import {
  BloodPressureWarning,
  PregnancyWarnings,
} from '@screens/wellness/components/WellnessWarnings';

function RecentSymptomWarning({ context }: { context: LogContext }) {
  return <DayLogWarningNotice warnings={findDayLogWarnings(useRecentDayLogs(), context)} />;
}

/** The user's own reasons to call, during and after a pregnancy. It leads Today in every mode. */
export function MaternalWarnings() {
  const today = useCurrentDate();
  const pregnancies = useRecords('pregnancies');
  const context = getLogContext(pregnancies, today);
  const activePregnancy = findActivePregnancy(pregnancies);
  const pregnancy = activePregnancy ?? findPostpartumPregnancy(pregnancies, today);
  return (
    <>
      {context.stage !== 'cycle' && <RecentSymptomWarning context={context} />}
      {pregnancy && <BloodPressureWarning pregnancyId={pregnancy.id} />}
      {activePregnancy && <PregnancyWarnings pregnancy={activePregnancy} />}
    </>
  );
}
