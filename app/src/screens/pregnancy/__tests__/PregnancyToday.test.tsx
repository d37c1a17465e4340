import { addDays, createRecordId, toLocalDate } from '@moonwren/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAppServices } from '@services/appServices';
import { createUserChange } from '@services/currentUser';
import { getCurrentInstant } from '@store/clock';
import { SIZE } from '@theme/metrics';
import { createMemoryPlatform } from '../../../../../dev/standIns/memoryPlatform';
import { App } from '../../../App';

jest.useFakeTimers();

test('Today opens the current week, and a swipe changes it', async () => {
  const credentials = { userId: createRecordId(), accessToken: 'access', refreshToken: 'refresh' };
  const platform = createMemoryPlatform({ credentials });
  const { sessionStore } = getAppServices(platform);
  await sessionStore.getState().restoreSession();
  const { session } = sessionStore.getState();
  const dueDate = addDays(toLocalDate(getCurrentInstant()), 81);
  await session.database.saveChanges([
    { collection: 'pregnancies', record: { id: createRecordId(), dueDate, status: 'active' } },
    createUserChange(session, { mode: 'pregnant' }),
  ]);
  render(<App platform={platform} />);

  fireEvent.press(await screen.findByRole('button', { name: /^Week 29 · 28w 3d/ }));
  const pageWidth = Math.min(Dimensions.get('window').width, SIZE.maxContentWidth);
  fireEvent.scroll(await screen.findByText('38 cm'), {
    nativeEvent: { contentOffset: { x: 29 * pageWidth, y: 0 } },
  });

  expect(await screen.findByRole('heading', { name: 'Week 30' })).toBeOnTheScreen();
  expect(screen.getByText('About the size of a butternut squash')).toBeOnTheScreen();
});
