import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ActionButton, GlyphButton, Notice, Row, Typography } from '@components/ui';
import { usePermission } from '@hooks/usePermission';
import { usePlatform } from '@hooks/useServices';
import { openEntry } from '@navigation/rootNavigation';
import { requestPermissionOnce } from '@store/permissionStore';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { useAddPhoto, type NewPhotoFields } from '../hooks/useAddPhoto';

export function AddPhotoButtons(fields: NewPhotoFields) {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const platform = usePlatform();
  const isDenied = usePermission(platform.camera) === 'denied';
  const hasLargeText = useHasLargeText();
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

  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => platform.openSystemSettings(),
  };
  // With large text, the notice and the disabled buttons would leave no height for the gallery.
  if (isDenied && hasLargeText) {
    return (
      <>
        <Typography tone="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('permissionDenied')}
        </Typography>
        <ActionButton main accent="health" {...settingsAction} />
      </>
    );
  }
  const buttonProps = { accent: 'health', disabled: isDenied } as const;
  const libraryProps = { ...buttonProps, icon: Images, label: t('library'), onPress: openLibrary };
  return (
    <>
      {isDenied && (
        <Notice
          accent="warning"
          icon={CameraOff}
          message={t('permissionDenied')}
          action={settingsAction}
        />
      )}
      <Row wrap={false}>
        {hasLargeText ? (
          <GlyphButton {...libraryProps} />
        ) : (
          <ActionButton {...libraryProps} main emphasis="tinted" />
        )}
        <ActionButton
          {...buttonProps}
          main
          fill
          icon={Camera}
          label={t('takePhoto')}
          onPress={openCamera}
        />
      </Row>
    </>
  );
}
