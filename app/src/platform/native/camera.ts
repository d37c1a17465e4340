import {
  VisionCamera,
  type PermissionStatus as CameraPermissionStatus,
} from 'react-native-vision-camera';
import type { Camera } from '../camera';
import type { PermissionStatus } from '../types';
import { pickPhoto } from './photoLibrary';
import { Viewfinder } from './Viewfinder';

const PERMISSION_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: Camera = {
  getPermission: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  pickPhoto,
  Viewfinder,
};
