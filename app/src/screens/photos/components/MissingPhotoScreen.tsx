import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { EmptyView, Screen } from '@components/ui';

export function MissingPhotoScreen() {
  const { t } = useTranslation(['entries', 'photos']);
  return (
    <Screen title={t('photos:photo')}>
      <EmptyView icon={Trash} title={t('missing.title')} message={t('missing.message')} />
    </Screen>
  );
}
