import { useEffect } from 'react';
import { usePlatform } from './useServices';

export function useScreenAwake(isEnabled: boolean): void {
  const { keepAwake } = usePlatform();
  useEffect(() => (isEnabled ? keepAwake.acquire() : undefined), [isEnabled, keepAwake]);
}
