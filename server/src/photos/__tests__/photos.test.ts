import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { createRecordId, getPhotoApiPath, PHOTO_MAX_BYTES } from '@moonwren/core';
import { noop, range } from 'es-toolkit';
import sharp from 'sharp';
import {
  createGeotaggedJpeg,
  createHugePng,
  createImage,
  createPaddedJpeg,
  SVG_IMAGE,
} from '../../../../dev/testing/testImages';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import {
  createDiaper,
  createFamily,
  editChange,
  expectError,
  selectRecords,
  setUpServer,
  startWaitingPull,
} from '../../__tests__/support/fixtures';
import { UploadBudget } from '../uploadBudget';
import { pushPhotoEvent } from './builders';

const server = setUpServer();
let owner, caregiver, baby, babyId, change, path, jpeg;

beforeEach(async () => {
  ({ owner, caregiver, baby, babyId } = await createFamily(server));
  ({ change, path } = await pushPhotoEvent(owner, babyId));
  jpeg = await createImage().jpeg().toBuffer();
});

function openUpload(headers) {
  const request = sendRequest(server.url + path, {
    method: 'PUT',
    headers: { authorization: `Bearer ${owner.tokens.accessToken}`, ...headers },
  });
  request.on('error', noop).flushHeaders();
  return request;
}

test.each([
  ['image', 600, 800],
  ['thumbnail', 384, 512],
])('the %s is upright and has no metadata', async (variant, width, height) => {
  const original = await createGeotaggedJpeg();
  expect(original.toString('latin1')).toMatch(/TestCamera.*TestLocation/s);
  await owner.request('PUT', path, original);

  const { body, headers } = await caregiver.request('GET', `${path}?variant=${variant}`);
  const metadata = await sharp(body).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width, height });
  expect(['exif', 'xmp', 'iptc', 'icc', 'orientation'].filter((key) => metadata[key])).toEqual([]);
  const pixels = await sharp(body).greyscale().raw().toBuffer();
  expect([pixels[width - 1], pixels[width * (height - 1)]]).toEqual([0, 255]);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; sandbox",
  });
});

test.each(['png', 'webp', 'gif'])('a %s becomes a JPEG of at most 2560 pixels', async (format) => {
  await owner.request('PUT', path, await createImage(5120, 100).toFormat(format).toBuffer());
  const { body } = await owner.request('GET', path);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 2560, height: 50 });
});

test.each([
  ['text', 415, 'unsupported_image', () => Buffer.from('not an image')],
  ['an empty body', 415, 'unsupported_image', () => Buffer.alloc(0)],
  ['an SVG', 415, 'unsupported_image', () => SVG_IMAGE],
  ['a TIFF', 415, 'unsupported_image', () => createImage().tiff().toBuffer()],
  ['a JPEG signature alone', 415, 'unsupported_image', () => jpeg.subarray(0, 20)],
  [
    'a truncated JPEG',
    415,
    'unsupported_image',
    async () => (await createGeotaggedJpeg()).subarray(0, -500),
  ],
  ['15 MB and one byte', 413, 'payload_too_large', () => createPaddedJpeg()],
  ['56 megapixels', 422, 'too_many_pixels', createHugePng],
  [
    'a side of 20,001 pixels',
    422,
    'too_many_pixels',
    () => createImage(20_001, 1).png().toBuffer(),
  ],
])('%s is rejected with %i %s', async (_name, status, code, createBody) => {
  expectError(await owner.request('PUT', path, await createBody()), status, code);
  expectError(await owner.request('GET', path), 404, 'not_uploaded');
});

test.each([
  ['exactly 15 MB', () => createPaddedJpeg(PHOTO_MAX_BYTES)],
  ['a side of 20,000 pixels', () => createImage(20_000, 1).png().toBuffer()],
])('%s is accepted', async (_name, createBody) => {
  expect((await owner.request('PUT', path, await createBody())).status).toBe(204);
});

test('an oversized upload is rejected before its body is sent', async () => {
  const request = openUpload({ 'content-length': PHOTO_MAX_BYTES + 1 });
  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});

test('the size limit also applies to a chunked body', async () => {
  const body = await createPaddedJpeg();
  const [response] = await once(openUpload().end(body), 'response');
  response.destroy();
  expect(response.statusCode).toBe(413);
});

test("stalled uploads exhaust only their user's budget, until they disconnect", async () => {
  const getUploadStatus = async () => (await owner.request('PUT', path, jpeg)).status;
  const requests = range(3).map(() => openUpload({ 'content-length': PHOTO_MAX_BYTES }));
  const [response] = await Promise.any(requests.map((request) => once(request, 'response')));
  expect([response.statusCode, await getUploadStatus()]).toEqual([429, 429]);
  const otherPhoto = await pushPhotoEvent(caregiver, babyId);
  expect((await caregiver.request('PUT', otherPhoto.path, jpeg)).status).toBe(204);

  requests.forEach((request) => request.destroy());
  await waitUntil(async () => (await getUploadStatus()) === 204);
});

test('an instance buffers at most 16 uploads of the maximum size', () => {
  const budget = new UploadBudget();
  const reserveUpload = (index) =>
    budget.reserveBytes({ userId: `user${index}`, byteCount: PHOTO_MAX_BYTES });
  const [releaseFirst] = range(16).map(reserveUpload);
  expect(() => reserveUpload(16)).toThrow('per instance');
  releaseFirst();
  expect(() => reserveUpload(16)).not.toThrow();
});

test('PUT is idempotent and never replaces a stored photo', async () => {
  const responses = await Promise.all(range(3).map(() => owner.request('PUT', path, jpeg)));
  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  const { body: storedImage } = await owner.request('GET', path);

  const otherJpeg = await createImage(40, 30, 'red').jpeg().toBuffer();
  expectError(await owner.request('PUT', path, otherJpeg), 409, 'photo_exists');
  expectError(await caregiver.request('PUT', path, otherJpeg), 409, 'photo_exists');
  expect((await owner.request('GET', path)).body).toEqual(storedImage);
});

test('an upload wakes waiting pulls without superseding an unsent edit', async () => {
  const { response } = await startWaitingPull(caregiver);
  await owner.request('PUT', path, jpeg);
  expect(selectRecords(await response, 'babyEvents')).toMatchObject([
    { ...change.record, photoUri: path },
  ]);
});

test("the id must be a photo event of the path's baby", async () => {
  const diaper = createDiaper(babyId);
  await owner.push([diaper]);
  const otherFamily = await createFamily(server);
  const otherPhoto = await pushPhotoEvent(otherFamily.owner, otherFamily.babyId);
  await otherFamily.owner.request('PUT', otherPhoto.path, jpeg);
  for (const id of [createRecordId(), diaper.record.id, otherPhoto.change.record.id]) {
    const invalidPath = getPhotoApiPath({ babyId, id });
    expectError(await owner.request('PUT', invalidPath, jpeg), 404, 'not_found');
    expectError(await owner.request('GET', invalidPath), 404, 'not_found');
  }
  expectError(await owner.request('GET', `/babies/${babyId}/photos/1`), 400, 'invalid_request');
  expectError(await owner.request('GET', `${path}?variant=babyId`), 400, 'invalid_request');
});

test('deleting the entry or the baby makes the photo unreadable, and Undo restores it', async () => {
  await owner.request('PUT', path, jpeg);
  for (const [target, expectedStatus] of [
    [change, 404],
    [baby, 403],
  ]) {
    const deletion = editChange(target, { deleted: true });
    await owner.push([deletion]);
    expect((await caregiver.request('GET', path)).status).toBe(expectedStatus);
    await owner.push([editChange(deletion, { deleted: false })]);
    expect((await caregiver.request('GET', path)).status).toBe(200);
  }
});
