import { DAY_MS } from '@moonwren/core';
import { createImage } from '../../../../dev/testing/testImages';
import { createFamily, expectError, setUpServer } from '../../__tests__/support/fixtures';
import { pushPhotoEvent } from './builders';

const server = setUpServer({
  rateLimits: { dailyPhotoUploadsPerUser: { maxCount: 2, windowMs: DAY_MS } },
});

test('uploads are limited per user; a rejected image counts and an unread body does not', async () => {
  const { owner, caregiver, babyId } = await createFamily(server);
  const jpeg = await createImage().jpeg().toBuffer();
  const uploadPhoto = async (client, body, headers) =>
    client.request('PUT', (await pushPhotoEvent(client, babyId)).path, body, headers);

  expectError(
    await uploadPhoto(owner, jpeg, { 'content-encoding': 'gzip' }),
    415,
    'invalid_request',
  );
  expectError(await uploadPhoto(owner, Buffer.from('not an image')), 415, 'unsupported_image');
  expect((await uploadPhoto(owner, jpeg)).status).toBe(204);
  const response = await uploadPhoto(owner, jpeg);
  expectError(response, 429, 'rate_limited');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await uploadPhoto(caregiver, jpeg)).status).toBe(204);
});
