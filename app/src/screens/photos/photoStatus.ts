import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { i18n } from '@i18n/i18n';
import type { PhotoUnavailableReason } from '@services/photos/PhotoDownloader';
import type { PhotoUploadStatus } from '@services/photos/PhotoUploader';
import type { Accent } from '@theme/palette';
import { describePhotoRejection } from './formatPhoto';

const t = i18n.getFixedT(null, 'photos');

export interface PhotoStatus {
  label: string;
  message: string;
  icon: LucideIcon;
  accent: Accent;
}

export function describeUploadStatus(status: PhotoUploadStatus): PhotoStatus {
  if (status === 'waiting' || status === 'uploading' || status === 'paused') {
    return {
      label: t(`upload.${status}.label`),
      message: t(`upload.${status}.message`),
      icon: CloudUpload,
      accent: 'health',
    };
  }
  return {
    label: t('upload.rejectedLabel'),
    message: t('upload.rejectedMessage', { reason: describePhotoRejection(status) }),
    icon: TriangleAlert,
    accent: 'danger',
  };
}

export function describeUnavailablePhoto(reason: PhotoUnavailableReason): PhotoStatus {
  return {
    label: t(`unavailable.${reason}.label`),
    message: t(`unavailable.${reason}.message`),
    icon: reason === 'notUploaded' ? Hourglass : CloudOff,
    accent: reason === 'failed' ? 'warning' : 'health',
  };
}
