import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';

export function Disclaimer() {
  const { t } = useTranslation('ai', { keyPrefix: 'disclaimer' });
  return <Notice accent="sleep" title={t('title')} message={t('message')} />;
}
