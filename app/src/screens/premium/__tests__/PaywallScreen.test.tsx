import { screen } from '@testing-library/react-native';
import { unavailableBilling } from '@platform/native/unavailableBilling';
import {
  createSignedInPlatform,
  openTab,
  pressControl,
  renderApp,
} from '../../../__tests__/support/renderApp';

test('without an app store, the Paywall says so and offers no purchase', async () => {
  const platform = await createSignedInPlatform({ user: { mode: 'baby' } });
  await renderApp({ ...platform, billing: unavailableBilling });

  await openTab('More');
  await pressControl(/^Export/);

  expect(screen.getByText(/The app store isn’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /free trial/ })).toBeNull();
});
