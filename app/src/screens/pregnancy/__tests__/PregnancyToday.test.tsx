import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SIZE } from '@theme/metrics';
import {
  createSignedInPlatform,
  pressControl,
  renderApp,
} from '../../../__tests__/support/renderApp';
import { pregnancy } from '../../../__tests__/support/sampleAccounts';

test('Today opens the current week, and a swipe changes it', async () => {
  const changes = [{ collection: 'pregnancies', record: pregnancy }];
  await renderApp(await createSignedInPlatform({ user: { mode: 'pregnant' }, changes }));

  await pressControl(/^Week 29 · 28w 3d/);
  const pageWidth = Math.min(Dimensions.get('window').width, SIZE.maxContentWidth);
  fireEvent.scroll(screen.getByText('38 cm'), {
    nativeEvent: { contentOffset: { x: 29 * pageWidth, y: 0 } },
  });

  expect(await screen.findByRole('heading', { name: 'Week 30' })).toBeOnTheScreen();
  expect(screen.getByText('About the size of a butternut squash')).toBeOnTheScreen();
});
