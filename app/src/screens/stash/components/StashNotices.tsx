import { sumRemainingMl, type ContainerState, type StashSummary } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatMilkTime, formatStashTotal } from '../formatStash';
import { useStashActions } from '../hooks/useStashActions';

interface ExpiryNoticeProps {
  expiring: readonly ContainerState[];
  onOpen?(): void;
}

export function ExpiryNotice({ expiring, onOpen }: ExpiryNoticeProps) {
  const { t } = useTranslation('stash', { keyPrefix: 'notice' });
  const now = useNow();
  const amount = formatStashTotal(sumRemainingMl(expiring), useUnits());
  const [first] = expiring;
  return (
    first && (
      <Notice
        accent="warning"
        icon={Clock}
        message={t('expiring', {
          amount,
          count: expiring.length,
          time: formatMilkTime(first.useBy, now),
        })}
        action={onOpen && { label: t('open'), onPress: onOpen }}
      />
    )
  );
}

export function StashNotices({ summary }: { summary: StashSummary }) {
  const { t } = useTranslation('stash');
  const { navigate } = useNavigation();
  const { applyAction } = useStashActions();
  const units = useUnits();
  const { expired, expiring } = summary;
  const overdrawn = summary.overdrawn.at(-1);
  return (
    <>
      {overdrawn && (
        <Notice
          accent="warning"
          message={t('notice.overdrawn', {
            amount: formatStashTotal(overdrawn.overdrawnMl, units),
          })}
          action={{
            label: t('notice.review'),
            onPress: () => navigate('MilkContainer', { containerId: overdrawn.container.id }),
          }}
        />
      )}
      {expired.length > 0 && (
        <Notice
          accent="danger"
          message={t('notice.expired', {
            amount: formatStashTotal(sumRemainingMl(expired), units),
          })}
          action={{ label: t('discard'), onPress: () => applyAction(expired, { type: 'discard' }) }}
        />
      )}
      <ExpiryNotice expiring={expiring} />
    </>
  );
}
