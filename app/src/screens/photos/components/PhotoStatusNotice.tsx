import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useHasLargeText } from '@theme/WindowWidthContext';
import type { PhotoFile } from '../hooks/usePhotoFile';

export function PhotoStatusNotice({ file: { status, retryDownload } }: { file: PhotoFile }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return status ? (
    <Notice
      accent={status.accent}
      icon={status.icon}
      message={hasLargeText ? status.label : status.message}
      action={retryDownload && { label: t('retry'), onPress: retryDownload }}
    />
  ) : null;
}
