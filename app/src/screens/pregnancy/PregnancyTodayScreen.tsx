import { hasRecentEnding, isBirthNear, type Pregnancy } from '@moonwren/core';
import { Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';
import { DueMedicines } from '@screens/medications/DueMedicines';
import { SharingNotices } from '@screens/sharing/SharingNotices';
import { SymptomCheckInCard } from '@screens/symptoms/SymptomCheckInCard';
import { WellnessTiles } from '@screens/wellness/WellnessTiles';
import { BirthPrompt } from './components/BirthPrompt';
import { NoPregnancyView } from './components/NoPregnancyView';
import { PregnancyLinks, WarningSignsLink } from './components/PregnancyLinks';
import { PregnancyTodayHeader } from './components/PregnancyTodayHeader';
import { RecoveryNotice } from './components/RecoveryNotice';
import { WeekCard } from './components/WeekCard';
import { useActivePregnancy } from './hooks/useActivePregnancy';
import { usePregnancyDeduplication } from './hooks/usePregnancyDeduplication';
import { MaternalWarnings } from './MaternalWarnings';
import { PostpartumCard } from './PostpartumCard';

function ActivePregnancyCards({ pregnancy }: { pregnancy: Pregnancy }) {
  const showsBirthPrompt = isBirthNear(pregnancy, useCurrentDate());
  return (
    <>
      <WeekCard pregnancy={pregnancy} />
      {showsBirthPrompt && <BirthPrompt pregnancy={pregnancy} />}
      <SymptomCheckInCard pregnancy={pregnancy} />
      <WellnessTiles pregnancy={pregnancy}>
        <WarningSignsLink />
      </WellnessTiles>
      <PregnancyLinks pregnancy={pregnancy} showsBirth={!showsBirthPrompt} />
    </>
  );
}

function NoPregnancyCards() {
  const isRecovering = hasRecentEnding(useRecords('pregnancies'), useCurrentDate());
  return (
    <>
      <NoPregnancyView />
      {isRecovering && <RecoveryNotice />}
      <PostpartumCard />
    </>
  );
}

export function PregnancyTodayScreen() {
  const pregnancy = useActivePregnancy();
  usePregnancyDeduplication();
  return (
    <Screen kind="tab" header={<PregnancyTodayHeader hasPregnancy={pregnancy !== undefined} />}>
      <MaternalWarnings />
      <SharingNotices />
      <DueMedicines />
      {pregnancy ? <ActivePregnancyCards pregnancy={pregnancy} /> : <NoPregnancyCards />}
    </Screen>
  );
}
