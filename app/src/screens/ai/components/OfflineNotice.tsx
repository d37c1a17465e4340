import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';

export function OfflineNotice() {
  const { t } = useTranslation('ai');
  return <Notice accent="warning" icon={WifiOff} title={t('offline')} />;
}
