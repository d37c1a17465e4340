import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import type { PhotoFile } from '../hooks/usePhotoFile';

export function PhotoStatusNotice({ file: { status, retryDownload } }: { file: PhotoFile }) {
  const { t } = useTranslation();
  return status ? (
    <Notice
      accent={status.accent}
      icon={status.icon}
      message={status.message}
      action={retryDownload && { label: t('retry'), onPress: retryDownload }}
    />
  ) : null;
}
