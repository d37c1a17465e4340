import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@hooks/usePermission';
import { usePlatform } from '@hooks/useServices';
import { requestPermissionOnce } from '@store/permissionStore';
import { Notice } from './ui';

/** Shown beside an enabled reminder. It renders nothing while notifications are permitted. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const status = usePermission(platform.notifications);
  if (status === undefined || status === 'granted') {
    return null;
  }
  const action =
    status === 'denied'
      ? { label: t('openSettings'), onPress: () => platform.openSystemSettings() }
      : {
          label: t('notificationsOff.allow'),
          onPress: () => requestPermissionOnce(platform.notifications),
        };
  return (
    <Notice
      accent="warning"
      icon={BellOff}
      message={t('notificationsOff.message')}
      action={action}
    />
  );
}
