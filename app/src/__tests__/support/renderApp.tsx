import { format } from 'node:util';
import { getCollection } from '@moonwren/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { rootNavigation } from '@navigation/rootNavigation';
import { getAppServices } from '@services/appServices';
import { withUserDefaults } from '@services/currentUser';
import { answerConfirmation } from '@store/confirmationStore';
import { openReplica } from '@sync/database/openReplica';
import { prepareChange } from '@sync/database/prepareChange';
import { applyServerChange } from '@sync/engine/applyPull';
import { stampDrafts } from '../../../../dev/seed/changes';
import { createMemoryPlatform } from '../../../../dev/standIns/memoryPlatform';
import { App } from '../../App';
import { NOW, USER_ID } from './sampleAccounts';

/** Longer than a transition and than the double-tap lock of `Touchable`. */
const SETTLE_MS = 500;

const consoleSpies = ['error', 'warn'].map((level) => jest.spyOn(console, level));

jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });

afterEach(() => {
  act(() => answerConfirmation(false));
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((call) => format(...call)));
  consoleSpies.forEach((spy) => spy.mockClear());
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});

/** Runs `action`, then the promises, effects and short timers that it starts. */
export async function runAndSettle(action) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** Returns an offline platform whose storage holds `changes` as if they had been pulled. */
export async function createSignedInPlatform({ user = {}, changes = [], hasCompletedPull = true }) {
  const userId = USER_ID;
  const platform = createMemoryPlatform({
    credentials: { userId, accessToken: 'access', refreshToken: 'refresh' },
  });
  const storage = platform.openStorage(`user-${userId}`);
  const replica = await openReplica({ userId, storage, getDeviceTimeMs: Date.now }, []);
  const record = { ...withUserDefaults(userId, undefined), email: 'ada@moonwren.test', ...user };
  for (const change of stampDrafts([{ collection: 'users', record }, ...changes], NOW)) {
    const isServerWritten = getCollection(change.collection).writer === 'server';
    applyServerChange(replica, isServerWritten ? change : prepareChange(replica, change));
  }
  replica.updateState({ hasCompletedPull });
  await replica.commitChanges();
  return platform;
}

/** Renders the app, which must log no warning or error, and returns its session, if it has one. */
export async function renderApp(platform) {
  render(<App platform={platform} />);
  await runAndSettle(() => {});
  return getAppServices(platform).sessionStore.getState().session;
}

export function openRoute(name, params?) {
  return runAndSettle(() => rootNavigation.navigate(name, params));
}

export function openTab(name) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}
