import { createRecordId, getPhotoApiPath, MINUTE_MS, SECOND_MS } from '@moonwren/core';
import { range } from 'es-toolkit';
import { holdNextReply, injectFaultOnce } from '@sync/__tests__/support/faultProxy';
import {
  createBaby,
  createDiaper,
  getHoursAgo,
  startCaregiverDevice,
} from '@sync/__tests__/support/fixtures';
import { startDevice, stopDevices, syncDevices } from '@sync/__tests__/support/testDevice';
import { createFileStore } from '../../../../../dev/standIns/fileStore';
import { createImage, SVG_IMAGE } from '../../../../../dev/testing/testImages';
import { startTestServer } from '../../../../../dev/testing/testServer';
import { waitUntil } from '../../../../../dev/testing/waitUntil';
import {
  countPendingPhotoUploads,
  getPhotoTransfers,
  startPhotoTransfers,
} from '../photoTransfers';

let server, owner, caregiver, baby, jpeg;

function startTransfers(device) {
  const { services, state } = device;
  device.stopTransfers?.();
  device.blobs ??= new Map();
  services.platform.files = createFileStore(device.blobs);
  device.stopTransfers = startPhotoTransfers(services, state.session);
  Object.assign(device, getPhotoTransfers(services, state.session));
}

async function restartDevice(device) {
  await device.restart();
  startTransfers(device);
}

async function addPhoto(device, { bytes = jpeg, ...fields } = {}) {
  const photo = {
    id: createRecordId(),
    babyId: baby.id,
    type: 'photo',
    start: getHoursAgo(0),
    ...fields,
  };
  device.blobs.set(device.files.getPath(photo, 'original'), new Blob([bytes]));
  await device.saveEvents([photo]);
  device.uploader.enqueuePhoto(photo);
  return photo;
}

async function waitForUpload(device, photo) {
  await syncDevices(device);
  await waitUntil(() => !device.blobs.has(device.files.getPath(photo, 'original')));
  return photo;
}

const uploadPhoto = async (device) => waitForUpload(device, await addPhoto(device));
const countPending = ({ services, state }) => countPendingPhotoUploads(services, state.session);
const listPhotoRequests = ({ proxy }) =>
  proxy.requests.filter(({ path }) => path.includes('/photos/'));
const countUploads = (device) =>
  listPhotoRequests(device).filter(({ body }) => body.length > 0).length;

beforeAll(async () => {
  server = await startTestServer();
  jpeg = await createImage().jpeg().toBuffer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await startDevice(server);
  baby = createBaby();
  await owner.saveRecord('babies', baby);
  await syncDevices(owner);
  caregiver = await startCaregiverDevice(server, owner, baby);
  [owner, caregiver].forEach(startTransfers);
});
afterEach(() => {
  jest.useRealTimers();
  [owner, caregiver].forEach((device) => device.stopTransfers());
  stopDevices();
});

describe('upload', () => {
  test('survives a restart, follows its event and is cached by the other device', async () => {
    owner.setConnected(false);
    const photo = await addPhoto(owner);
    await restartDevice(owner);
    expect(await countPending(owner)).toBe(1);
    owner.setConnected(true);
    await waitForUpload(owner, photo);
    expect([countUploads(owner), await countPending(owner)]).toEqual([1, 0]);

    await syncDevices(caregiver);
    const source = await caregiver.downloader.loadPhoto(photo, 'thumbnail');
    caregiver.setConnected(false);
    expect(source).toEqual({ uri: expect.any(String) });
    expect(await caregiver.downloader.loadPhoto(photo, 'thumbnail')).toEqual(source);
    expect(await caregiver.downloader.loadPhoto(photo, 'image')).toEqual({
      unavailableReason: 'offline',
    });
  });

  test.each(['dropReply', { status: 413, body: '<html>' }])(
    'is retried after %j',
    async (fault) => {
      const id = createRecordId();
      injectFaultOnce(owner.proxy, getPhotoApiPath({ babyId: baby.id, id }), fault);
      await waitForUpload(owner, await addPhoto(owner, { id }));
      expect(countUploads(owner)).toBe(2);
    },
  );

  test('does not block record sync', async () => {
    const id = createRecordId();
    const heldReply = holdNextReply(owner.proxy, getPhotoApiPath({ babyId: baby.id, id }));
    await addPhoto(owner, { id });
    await heldReply;
    const diaper = createDiaper(baby);
    await owner.saveEvents([diaper]);
    await syncDevices(owner, caregiver);
    expect(caregiver.getEvent(diaper.id)).toBeDefined();
    expect(owner.uploader.getStatus(id)).toBe('uploading');
  });

  test('a failing or rejected photo blocks no other, and a rejection is final', async () => {
    const id = createRecordId();
    owner.proxy.selectFault = ({ path }) => (path.endsWith(id) ? { status: 502 } : undefined);
    await addPhoto(owner, { id });
    const rejectedPhoto = await addPhoto(owner, { bytes: SVG_IMAGE });
    await uploadPhoto(owner);
    owner.setConnected(false);
    await restartDevice(owner);
    await waitUntil(() => owner.uploader.getStatus(id) === 'waiting');
    expect(owner.uploader.getStatus(rejectedPhoto.id)).toBe('unsupported_image');
    expect(await countPending(owner)).toBe(2);
  });

  test("is repeated from any member's cached image after the server loses the file", async () => {
    const photo = await uploadPhoto(owner);
    await syncDevices(caregiver);
    await caregiver.downloader.loadPhoto(photo, 'image');
    const listRows = () =>
      server.database.query('select 1 from photos where event_id = $1', [photo.id]);
    await server.database.query('delete from photos where event_id = $1', [photo.id]);
    injectFaultOnce(caregiver.proxy, '/sync/pull', {
      status: 409,
      body: JSON.stringify({ error: { code: 'resync_required', message: 'Unknown cursor' } }),
    });
    await caregiver.state.session.syncEngine.syncNow();
    await waitUntil(async () => (await listRows()).length === 1);
    expect(countUploads(caregiver)).toBe(1);
  });

  test('waits while sharing is paused', async () => {
    await server.admin.grantPremium(owner.userId, 0);
    await syncDevices(caregiver);
    const photo = await addPhoto(caregiver);
    await syncDevices(caregiver);
    expect([caregiver.uploader.getStatus(photo.id), countUploads(caregiver)]).toEqual([
      'paused',
      0,
    ]);
    await server.admin.grantPremium(owner.userId, 30);
    await waitForUpload(caregiver, photo);
  });
});

describe('download', () => {
  test('runs three thumbnails at a time and skips aborted ones', async () => {
    const releases = [];
    caregiver.proxy.selectFault = () => ({
      holdReply: () => new Promise((resolve) => releases.push(resolve)),
    });
    const controller = new AbortController();
    const results = Promise.allSettled(
      range(10).map(() =>
        caregiver.downloader.loadPhoto(
          { babyId: baby.id, id: createRecordId() },
          'thumbnail',
          controller.signal,
        ),
      ),
    );
    await waitUntil(() => releases.length >= 3);
    controller.abort();
    releases.forEach((release) => release());
    expect((await results)[0].value).toEqual({ unavailableReason: 'notUploaded' });
    expect(listPhotoRequests(caregiver)).toHaveLength(3);
  });

  test('leaves no file if it outlasts sign-out', async () => {
    const photo = await uploadPhoto(owner);
    const heldReply = holdNextReply(caregiver.proxy, getPhotoApiPath(photo));
    const download = caregiver.downloader.loadPhoto(photo, 'image');
    const releaseReply = await heldReply;
    await caregiver.state.signOut();
    releaseReply();
    await download;
    expect(caregiver.blobs.size).toBe(0);
  });
});

describe('cleanup', () => {
  test('keeps the files of a deleted entry until Undo has lapsed', async () => {
    owner.setConnected(false);
    const [deletedPhoto, restoredPhoto] = [await addPhoto(owner), await addPhoto(owner)];
    owner.stopTransfers();
    jest.useFakeTimers();
    startTransfers(owner);
    await owner.saveEvents(
      [deletedPhoto, restoredPhoto].map((photo) => ({ ...photo, deleted: true })),
    );
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect([owner.blobs.size, await countPending(owner)]).toEqual([2, 0]);
    await owner.saveEvents([restoredPhoto]);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect([...owner.blobs.keys()]).toEqual([owner.files.getPath(restoredPhoto, 'original')]);
  });

  test('keeps an original whose entry could not be read from storage', async () => {
    owner.setConnected(false);
    await addPhoto(owner);
    owner.listStoredKeys('outbox').forEach((key) => owner.storedValues.set(key, '{'));
    await owner.restart();
    await owner.database.waitForHistory();
    owner.stopTransfers();
    jest.useFakeTimers();
    startTransfers(owner);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect([owner.listEvents(), owner.blobs.size]).toEqual([[], 1]);
  });

  test("removes a deleted baby's files from every device", async () => {
    const photo = await uploadPhoto(owner);
    await caregiver.downloader.loadPhoto(photo, 'image');
    expect([owner.blobs.size, caregiver.blobs.size]).toEqual([2, 1]);
    await owner.saveRecord('babies', { ...baby, deleted: true });
    await syncDevices(owner, caregiver);
    await waitUntil(() => owner.blobs.size + caregiver.blobs.size === 0);
  });

  test("removes a former caregiver's files", async () => {
    await uploadPhoto(caregiver);
    expect(caregiver.blobs.size).toBe(2);
    const { id } = owner.database
      .queryRecords('memberships')
      .find(({ role }) => role === 'caregiver');
    await owner.services.api.http.delete(`/members/${id}`);
    await syncDevices(caregiver);
    await waitUntil(() => caregiver.blobs.size === 0);
  });
});
