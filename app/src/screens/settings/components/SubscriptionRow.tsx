import { toLocalDate, type Entitlement } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { ListRow, Typography } from '@components/ui';
import { useEntitlement, useHasPremium } from '@hooks/usePremium';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';

const t = i18n.getFixedT(null, 'settings', 'subscription');

function describeSubscription(entitlement: Entitlement | undefined, isActive: boolean): string {
  if (entitlement?.expiresAt === undefined) {
    return t(isActive ? 'unlimited' : 'free');
  }
  const date = formatCalendarDate(toLocalDate(entitlement.expiresAt), 'withYear');
  if (!isActive) {
    return t('ended', { date });
  }
  return t(entitlement.inTrial ? 'trial' : 'active', { date });
}

export function SubscriptionRow() {
  const { navigate } = useNavigation();
  const entitlement = useEntitlement();
  const hasPremium = useHasPremium();
  return (
    <ListRow
      icon={Star}
      accent="luteal"
      title={t('title')}
      summary={describeSubscription(entitlement, hasPremium)}
      onPress={hasPremium ? undefined : () => navigate('Paywall')}>
      {hasPremium && (
        <Typography variant="small" tone="textMuted">
          {t('manage')}
        </Typography>
      )}
    </ListRow>
  );
}
