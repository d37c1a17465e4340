import '@platform/native/polyfills';
import { createNativePlatform } from '@platform/native/createNativePlatform';
import { registerApp } from '@platform/native/registerApp';
import { unavailableBilling } from '@platform/native/unavailableBilling';

registerApp(
  createNativePlatform({ apiUrl: process.env.MOONWREN_API_URL, billing: unavailableBilling }),
);
