import { Platform } from 'react-native';

/** Defines the tests only in the Jest project of `platform`. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) defineTests();
}
