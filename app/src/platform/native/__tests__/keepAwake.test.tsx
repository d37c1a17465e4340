import { keepAwake } from '../keepAwake';

const mockActiveTags = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test('the screen stays on until every lock is released', () => {
  const releaseFirst = keepAwake.acquire();
  const releaseSecond = keepAwake.acquire();
  releaseFirst();
  releaseFirst();
  expect(mockActiveTags.size).toBe(1);
  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
