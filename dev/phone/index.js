import '@platform/native/polyfills';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativePlatform } from '@platform/native/createNativePlatform';
import { registerApp } from '@platform/native/registerApp';
import { createFakeBilling } from '../billing.fake';

const billing = createFakeBilling({ storage: createAsyncStorage('fake-billing') });

registerApp(createNativePlatform({ apiUrl: process.env.MOONWREN_API_URL, billing }));
