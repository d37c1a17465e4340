import {
  calculateDailyAverage,
  calculateSupplyDays,
  DAYS_PER_WEEK,
  sumBreastMilkMl,
  sumRemainingMl,
  type ContainerState,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { joinDetails } from '@i18n/joinDetails';
import { useTrendDays } from '@screens/babyInsights/hooks/useTrendDays';
import { useSupplyBabyIds } from '@screens/pumping/hooks/useSupplyBabyIds';
import { formatStashTotal } from '../formatStash';

/** The usable total, and how long it lasts at the last 7 full days' rate of breast-milk bottles. */
export function StashTitle({
  babyId,
  usable,
}: {
  babyId: string;
  usable: readonly ContainerState[];
}) {
  const { t } = useTranslation('stash');
  const units = useUnits();
  const babyIds = useSupplyBabyIds(babyId);
  const bottleDays = useTrendDays({ babyIds, types: ['feed_bottle'] }, DAYS_PER_WEEK + 1);
  const supplyDays = calculateSupplyDays(
    usable,
    calculateDailyAverage(bottleDays, ({ events }) => sumBreastMilkMl(events)),
  );
  const detail = joinDetails(
    formatStashTotal(sumRemainingMl(usable), units),
    supplyDays !== undefined &&
      t('supplyDays', { count: supplyDays < 1 ? 0 : Math.round(supplyDays) }),
  );
  return <SectionHeading title={t('title')} detail={usable.length > 0 ? detail : undefined} />;
}
