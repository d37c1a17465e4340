import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../camera';
import { toFileUri } from './fileUri';

export function Viewfinder({ ref, isActive, onError }: ViewfinderProps) {
  const photoOutput = usePhotoOutput({
    // The iOS default is HEIC, which the server cannot read.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
    quality: 0.8,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        // A flash or a shutter sound would wake the baby.
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: 'off', enableShutterSound: false },
          {},
        );
        return toFileUri(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      // Android's default preview surface ignores a parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
    />
  );
}
