/** The names that the preview's pages, its server and the browser tests share. */

export const API_PATH = '/api';
export const DEVICE_COOKIE = 'moonwrenDevice';
export const DEVICE_STORAGE_KEY = 'moonwren.device';
/** The localStorage key of a `VerifyResponse` with which the app's next start signs in. */
export const PENDING_SIGN_IN_KEY = 'moonwren.pendingSignIn';

export const STANDALONE_PARAMETER = 'standalone';
/** Shows the app alone at any window size. */
export const STANDALONE_APP_PATH = `/?${STANDALONE_PARAMETER}`;

export const DEV_ROUTES = {
  /** PUT disconnects the device named by `DEVICE_COOKIE`; DELETE reconnects it. */
  offline: '/dev/offline',
  mailbox: '/dev/mailbox',
  /** GET lists their users, PUT recreates them, and POST to `/<name>` returns a `VerifyResponse`. */
  testLogins: '/dev/test-logins',
};
