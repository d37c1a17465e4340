import { screen } from '@testing-library/react-native';
import { listNativeViolations } from '../../../__tests__/support/nativeRules';
import {
  createSignedInPlatform,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../__tests__/support/renderApp';
import { baby } from '../../../__tests__/support/sampleAccounts';

test('Today explains an unfinished first download, and logs offline once it has a baby', async () => {
  const platform = await createSignedInPlatform({
    user: { mode: 'baby' },
    hasCompletedPull: false,
  });
  const { database } = await renderApp(platform);
  expect(screen.getByText(/aren’t on this phone yet/)).toBeOnTheScreen();

  await runAndSettle(() => database.saveChanges([{ collection: 'babies', record: baby }]));
  for (const name of ['Left', 'Switch to Right', 'Finish feed']) {
    await pressControl(name);
    expect(listNativeViolations()).toEqual([]);
  }

  expect(screen.getByRole('button', { name: 'Left · next' })).toBeOnTheScreen();
  expect(database.queryRecords('babyEvents')).toMatchObject([
    { segments: [{ side: 'left' }, { side: 'right' }], end: expect.any(String) },
  ]);
});
