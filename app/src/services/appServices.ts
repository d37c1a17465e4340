import { QueryClient } from '@tanstack/react-query';
import { AuthorizedClient } from '@api/client';
import type { Platform } from '@platform/types';
import { createSessionStore } from '@store/sessionStore';
import type { AppServices } from './types';

const servicesByPlatform = new WeakMap<Platform, AppServices>();

export function createAppServices(platform: Platform, getDeviceTimeMs: () => number): AppServices {
  const api = new AuthorizedClient(platform.apiUrl, platform.credentials);
  const sessionStore = createSessionStore(platform, api, getDeviceTimeMs);
  // By default an offline request is paused; screens need it to fail so that they can say why.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  sessionStore.subscribe((state, previousState) => {
    if (state.session?.userId !== previousState.session?.userId) {
      queryClient.clear();
    }
  });
  return { platform, api, queryClient, sessionStore };
}

/** Returns the same services for the same `platform` object. */
export function getAppServices(platform: Platform): AppServices {
  const services =
    servicesByPlatform.get(platform) ?? createAppServices(platform, () => Date.now());
  servicesByPlatform.set(platform, services);
  return services;
}
