import type { AppParams } from './types';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by declaration merging.
    interface RootParamList extends AppParams {}
  }
}
