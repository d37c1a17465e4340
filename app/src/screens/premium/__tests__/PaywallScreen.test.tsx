import { createRecordId } from '@moonwren/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { unavailableBilling } from '@platform/native/unavailableBilling';
import { getAppServices } from '@services/appServices';
import { createUserChange } from '@services/currentUser';
import { createMemoryPlatform } from '../../../../../dev/standIns/memoryPlatform';
import { App } from '../../../App';

jest.useFakeTimers();

test('without an app store, the Paywall says so and offers no purchase', async () => {
  const credentials = { userId: createRecordId(), accessToken: 'access', refreshToken: 'refresh' };
  const platform = { ...createMemoryPlatform({ credentials }), billing: unavailableBilling };
  const { sessionStore } = getAppServices(platform);
  await sessionStore.getState().restoreSession();
  const { session } = sessionStore.getState();
  await session.database.saveChanges([createUserChange(session, { mode: 'baby' })]);
  render(<App platform={platform} />);

  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Export/ }));

  expect(await screen.findByText(/The app store isn’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /free trial/ })).toBeNull();
});
