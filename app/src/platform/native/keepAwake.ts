import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../types';

let lockCount = 0;

/** On Android both calls reject when no activity exists, and then no screen needs the lock. */
export const keepAwake: KeepAwake = {
  acquire() {
    const tag = `lock-${++lockCount}`;
    activateKeepAwakeAsync(tag).catch(noop);
    return () => void deactivateKeepAwake(tag).catch(noop);
  },
};
