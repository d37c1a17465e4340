import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';

/** When to get care after an ending without a birth. It mentions neither a pregnancy nor a baby. */
export function RecoveryNotice() {
  const { t } = useTranslation('pregnancy', { keyPrefix: 'ending.care' });
  return <Notice icon={HeartHandshake} title={t('title')} message={t('message')} />;
}
