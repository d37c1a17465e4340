import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ActionButton, Notice, Row } from '@components/ui';
import { usePermission } from '@hooks/usePermission';
import { usePlatform } from '@hooks/useServices';
import { openEntry } from '@navigation/rootNavigation';
import { requestPermissionOnce } from '@store/permissionStore';
import { useAddPhoto, type NewPhotoFields } from '../hooks/useAddPhoto';

export function AddPhotoButtons(fields: NewPhotoFields) {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const platform = usePlatform();
  const isDenied = usePermission(platform.camera) === 'denied';
  const addPhoto = useAddPhoto(fields);

  async function openCamera() {
    if ((await requestPermissionOnce(platform.camera)) === 'granted') {
      navigation.navigate('Camera', fields);
    }
  }

  async function openLibrary() {
    const eventId = await addPhoto(() => platform.camera.pickPhoto());
    if (eventId) {
      openEntry(eventId);
    }
  }

  const buttonProps = { main: true, accent: 'health', disabled: isDenied } as const;
  return (
    <>
      {isDenied && (
        <Notice
          accent="warning"
          icon={CameraOff}
          message={t('permissionDenied')}
          action={{ label: t('common:openSettings'), onPress: () => platform.openSystemSettings() }}
        />
      )}
      <Row>
        <ActionButton
          {...buttonProps}
          emphasis="tinted"
          icon={Images}
          label={t('library')}
          onPress={openLibrary}
        />
        <ActionButton
          {...buttonProps}
          fill
          icon={Camera}
          label={t('takePhoto')}
          onPress={openCamera}
        />
      </Row>
    </>
  );
}
