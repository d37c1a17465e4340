import { createRecordId } from '@moonwren/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getAppServices } from '@services/appServices';
import { createUserChange } from '@services/currentUser';
import { createMemoryPlatform } from '../../../../../dev/standIns/memoryPlatform';
import { App } from '../../../App';

const FIND_OPTIONS = { timeout: 20_000 };

const findButton = (name) => screen.findByRole('button', { name, disabled: false }, FIND_OPTIONS);

test('Today explains an unfinished first download, and logs offline once it has a baby', async () => {
  const platform = createMemoryPlatform({
    credentials: { userId: createRecordId(), accessToken: 'access', refreshToken: 'refresh' },
  });
  const { sessionStore } = getAppServices(platform);
  await sessionStore.getState().restoreSession();
  const { session } = sessionStore.getState();
  await session.database.saveChanges([createUserChange(session, { mode: 'baby' })]);
  render(<App platform={platform} />);

  expect(await screen.findByText(/aren’t on this phone yet/, {}, FIND_OPTIONS)).toBeOnTheScreen();

  const baby = { id: createRecordId(), name: 'Ada', birthDate: '2024-01-01', sex: 'female' };
  await act(() => session.database.saveChanges([{ collection: 'babies', record: baby }]));
  for (const name of ['Left', 'Switch to Right', 'Finish feed']) {
    fireEvent.press(await findButton(name));
  }

  expect(await findButton('Left · next')).toBeOnTheScreen();
  expect(session.database.queryRecords('babyEvents')).toMatchObject([
    { segments: [{ side: 'left' }, { side: 'right' }], end: expect.any(String) },
  ]);
});
