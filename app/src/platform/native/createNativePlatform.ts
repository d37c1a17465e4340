import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform as OperatingSystem } from 'react-native';
import type { Platform } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { credentials } from './credentials';
import { documents } from './documents';
import { files } from './files';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keepAwake } from './keepAwake';
import { notifications } from './notifications';
import { sharing } from './sharing';

export function createNativePlatform({
  apiUrl,
  billing,
}: Pick<Platform, 'apiUrl' | 'billing'>): Platform {
  return {
    apiUrl,
    billing,
    openStorage: createAsyncStorage,
    openSystemSettings: () => Linking.openSettings(),
    credentials,
    connectivity: createConnectivity(),
    notifications,
    keepAwake,
    camera,
    files,
    sharing,
    documents,
    DateTimePicker: OperatingSystem.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
