import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Platform } from '@platform/types';
import type { AppServices, SessionState, UserSession } from '@services/types';

export const ServicesContext = createContext<AppServices | undefined>(undefined);
export const SessionContext = createContext<UserSession | undefined>(undefined);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === undefined) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function usePlatform(): Platform {
  return useServices().platform;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useServices().sessionStore, selectValue);
}

export function useSession(): UserSession {
  const session = useContext(SessionContext);
  if (session === undefined) {
    throw new Error('useSession was called while signed out');
  }
  return session;
}
