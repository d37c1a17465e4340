import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '@components/SyncStatusLine';
import { Screen } from '@components/ui';
import { DueMedicines } from '@screens/medications/DueMedicines';
import { SharingNotices } from '@screens/sharing/SharingNotices';
import { SymptomCheckInCard } from '@screens/symptoms/SymptomCheckInCard';
import { WellnessTiles } from '@screens/wellness/WellnessTiles';
import { useActivePregnancy } from './hooks/useActivePregnancy';

export function PregnancyTodayScreen() {
  const { t } = useTranslation('pregnancy');
  const pregnancy = useActivePregnancy();
  return (
    <Screen kind="tab" title={t('title')} accessory={<SyncStatusLine />}>
      <SharingNotices />
      <DueMedicines />
      {pregnancy && <SymptomCheckInCard pregnancy={pregnancy} />}
      {pregnancy && <WellnessTiles pregnancy={pregnancy} />}
    </Screen>
  );
}
