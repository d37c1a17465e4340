import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActionButton, Typography } from '@components/ui';
import { useOpenPaywall } from '@hooks/usePremium';

export function LockedPatterns({ onPurchase }: { onPurchase(): unknown }) {
  const { t } = useTranslation('ai', { keyPrefix: 'patterns' });
  const openPaywall = useOpenPaywall();
  return (
    <>
      <Typography variant="detail" tone="textSoft">
        {t('locked')}
      </Typography>
      <ActionButton icon={Lock} label={t('unlock')} onPress={() => openPaywall(onPurchase)} />
    </>
  );
}
