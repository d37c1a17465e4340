import { getPhotoApiPath } from '@moonwren/core';
import { createChange, getInstant } from '../../__tests__/support/fixtures';

export async function pushPhotoEvent(client, babyId) {
  const change = createChange('babyEvents', { babyId, type: 'photo', start: getInstant() });
  await client.push([change]);
  return { change, path: getPhotoApiPath(change.record) };
}
