import { useTranslation } from 'react-i18next';
import { ModeTodayHeader } from '@screens/babies/ModeTodayHeader';

export function PregnancyTodayHeader({ hasPregnancy }: { hasPregnancy: boolean }) {
  const { t } = useTranslation(['pregnancy', 'common']);
  return (
    <ModeTodayHeader
      title={t(hasPregnancy ? 'title' : 'common:tabs.Today')}
      shortTitle={t(hasPregnancy ? 'shortTitle' : 'common:tabs.Today')}
    />
  );
}
