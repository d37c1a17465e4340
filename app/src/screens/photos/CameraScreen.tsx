import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, FailureView, Screen, Typography } from '@components/ui';
import { usePlatform } from '@hooks/useServices';
import type { RouteProps } from '@navigation/types';
import type { ViewfinderHandle } from '@platform/camera';
import { CORNER } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { useAddPhoto } from './hooks/useAddPhoto';

/** Opened only after the camera permission is granted. */
export function CameraScreen({ navigation, route }: RouteProps<'Camera'>) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { Viewfinder } = usePlatform().camera;
  const isFocused = useIsFocused();
  const addPhoto = useAddPhoto(route.params);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto() {
    setIsCapturing(true);
    const eventId = await addPhoto(async () => viewfinderRef.current?.capturePhoto());
    setIsCapturing(false);
    if (eventId && navigation.isFocused()) {
      navigation.replace('Entry', { eventId });
    }
  }

  if (hasFailed) {
    return (
      <Screen kind="modal" title={t('camera.title')}>
        <FailureView
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
          onRetry={() => setHasFailed(false)}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      <Typography variant="small" tone="textSoft" align="center">
        {t('camera.hint')}
      </Typography>
      <ActionButton
        main
        startsLocked
        accent="health"
        icon={Camera}
        label={t('camera.shutter')}
        isBusy={isCapturing}
        onPress={capturePhoto}
      />
    </>
  );
  return (
    <Screen kind="modal" title={t('camera.title')} scrollable={false} footer={footer}>
      <View style={styles.viewfinder}>
        <Viewfinder ref={viewfinderRef} isActive={isFocused} onError={() => setHasFailed(true)} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: CORNER.card,
    backgroundColor: palette.fill,
  },
}));
