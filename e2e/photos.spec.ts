import { getPhotoApiPath } from '@moonwren/core';
import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import {
  createGeotaggedJpeg,
  createHugePng,
  createPaddedJpeg,
  SVG_IMAGE,
} from '../dev/testing/testImages';
import {
  buildBaby,
  buildEvent,
  expect,
  expectAccessible,
  getLocalTime,
  getMinutesAgo,
  test,
  type Account,
  type Device,
} from './support';
import { openHealth } from './support/health';
import { getButton, getToast } from './support/locators';

const getTiles = (page: Page) => getButton(page, /^Photo · /);

function choosePhoto({ page, chooseFiles }: Device, buffer: Buffer, mimeType = 'image/jpeg') {
  return chooseFiles(getButton(page, 'Library'), { name: 'photo', mimeType, buffer });
}

/** Returns the metadata of the file that `container` displays. */
async function readDisplayedMetadata(container: Locator) {
  const bytes = await container
    .locator('img')
    .evaluate(async ({ src }: HTMLImageElement) =>
      Array.from(new Uint8Array(await (await fetch(src)).arrayBuffer())),
    );
  return sharp(Buffer.from(bytes)).metadata();
}

/** Returns the baby of each live photo event, with the status of a request for its file. */
async function listServerPhotos({ listRecords, client }: Account) {
  const photos = await listRecords('babyEvents');
  return Promise.all(
    photos.map(async (photo) => ({
      babyId: photo.babyId,
      status: (await client.request('GET', getPhotoApiPath(photo))).status,
    })),
  );
}

test('a photo taken offline survives a reload and reaches a caregiver without its location', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const device = await openDevice(await createAccount({ babies: [baby], premium: true }));
  const partner = await openDevice(await createAccount({ caregiverOf: baby }));
  const { page } = device;
  await openHealth(partner, 'Photos');
  await openHealth(device, 'Photos');
  await expect(page.getByText('No photos yet')).toBeVisible();

  await device.goOffline();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Capture').click();
  await page.getByRole('checkbox', { name: 'Rash' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Left cheek');
  await expect(page.getByText('Saved on this phone.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'Injury' }).click();
  await choosePhoto(device, await createGeotaggedJpeg());
  await expect(page.getByRole('checkbox', { name: 'Injury' })).toBeChecked();

  await page.reload();
  await openHealth(device, 'Photos');
  await expect(getButton(page, /Waiting$/).locator('img')).toHaveCount(2);
  expect((await readDisplayedMetadata(getButton(page, /^Photo · Injury/))).exif).toBeDefined();
  await device.goOnline();
  await expect(getTiles(partner.page).locator('img')).toHaveCount(2);
  await expect(getButton(page, /Left cheek$/)).toBeVisible();

  await getButton(partner.page, /^Photo · Injury/).click();
  const fullImage = partner.page.getByRole('img', { name: /^Photo · Injury/ });
  await expect
    .poll(() => readDisplayedMetadata(fullImage))
    .toMatchObject({ width: 600, height: 800 });

  await partner.goOffline();
  await partner.page.reload();
  await partner.openTab('Calendar');
  await getButton(partner.page, /^Photo · Injury/).click();
  await getButton(partner.page, 'View full screen').click();
  await expect.poll(() => readDisplayedMetadata(fullImage)).toMatchObject({ width: 600 });
  const { exif, xmp } = await readDisplayedMetadata(fullImage);
  expect([exif, xmp]).toEqual([undefined, undefined]);
});

test('the gallery filters, compares, deletes and restores photos', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const latestRash = buildEvent(baby, 'photo', {
    category: 'rash',
    note: 'Fading',
    start: getLocalTime('11:00', 1),
  });
  const events = [
    buildEvent(baby, 'photo', {
      category: 'milestone',
      note: 'Smile',
      start: getLocalTime('11:00', 2),
    }),
    buildEvent(baby, 'photo', { category: 'rash', note: 'Spots', start: getLocalTime('08:00', 3) }),
    latestRash,
  ];
  const account = await createAccount({ babies: [baby], events });
  await Promise.all(events.map((event, index) => account.uploadPhoto(event, index + 1)));
  const getServerStatus = async () =>
    (await account.client.request('GET', getPhotoApiPath(latestRash))).status;
  const device = await openDevice(account);
  const { page } = device;
  await openHealth(device, 'Photos');
  await expect(getTiles(page).locator('img')).toHaveCount(3);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Rash' }).click();
  await expect(getTiles(page)).toHaveCount(2);

  await getButton(page, /Spots$/).click();
  await getButton(page, 'Newer photo').click();
  await expect(page.getByRole('img', { name: /Fading$/ })).toBeVisible();
  await getButton(page, 'Zoom in').click();
  await expect(getButton(page, 'Zoom out')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Compare').click();
  await expect(page.getByRole('heading', { name: '2 days, 3h apart' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Earlier' })).toContainText('Spots');
  await expect(page.getByRole('group', { name: 'Later' })).toContainText('Fading');
  await expectAccessible(page);
  await page.getByRole('radio', { name: /Smile$/ }).click();
  await expect(page.getByRole('heading', { name: '1 day apart' })).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete').click();
  await expect(getTiles(page)).toHaveCount(1);
  await expect.poll(getServerStatus).toBe(404);
  await getButton(getToast(page), 'Undo').click();
  await expect(getTiles(page).locator('img')).toHaveCount(2);
  await expect.poll(getServerStatus).toBe(200);
});

test('a long gallery requests only nearby thumbnails, and never a pushed photoUri', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const latestPhoto = buildEvent(baby, 'photo', {
    start: getMinutesAgo(1),
    photoUri: '/pushed-address.jpg',
  });
  const olderPhotos = range(499).map((index) =>
    buildEvent(baby, 'photo', { start: getMinutesAgo(index + 2) }),
  );
  const account = await createAccount({ babies: [baby], events: [latestPhoto, ...olderPhotos] });
  const device = await openDevice(account);
  const { page } = device;
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await openHealth(device, 'Photos');
  await expect(getTiles(page).first()).toContainText('Not here yet');

  await account.uploadPhoto(latestPhoto);
  await expect(getTiles(page).locator('img')).toHaveCount(1);
  expect(urls.filter((url) => url.includes('/photos/')).length).toBeLessThan(50);
  expect(urls.filter((url) => url.includes('pushed-address'))).toEqual([]);
});

test('a non-image, an oversized file and a huge image are each refused with the reason', async ({
  createAccount,
  openDevice,
}) => {
  const device = await openDevice(await createAccount({ babies: [buildBaby()] }));
  const { page } = device;
  await openHealth(device, 'Photos');
  await choosePhoto(device, Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toContainText('isn’t a photo');
  await choosePhoto(device, await createPaddedJpeg());
  await expect(page.getByRole('alert')).toContainText('over 15 MB');
  await choosePhoto(device, await createHugePng(), 'image/png');
  await expect(page.getByRole('alert')).toContainText('under 50 megapixels');
  await expect(page.getByText('No photos yet')).toBeVisible();

  // The browser decodes SVG, so only the server rejects this file.
  await choosePhoto(device, SVG_IMAGE, 'image/svg+xml');
  await expect(page.getByText('Not uploaded. This file isn’t a photo')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getTiles(page)).toContainText('Refused');
});

test('a denied camera permission disables photo notes alone and links to settings', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const device = await openDevice(account, { permissions: { camera: 'deniedOnRequest' } });
  const { page } = device;
  await openHealth(device, 'Photos');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Open settings').click();
  await expect.poll(device.getSystemSettingsOpenCount).toBe(1);
  await expect(getButton(page, 'Take photo')).toBeDisabled();
  await expect(getButton(page, 'Library')).toBeDisabled();
  await page.getByRole('radio', { name: 'Now' }).click();
  await expect(getButton(page, 'Temperature')).toBeEnabled();

  await page.getByRole('radio', { name: 'Photos' }).click();
  await device.enterBackground();
  await device.setPermission('camera', 'granted');
  await device.enterForeground();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Capture')).toBeVisible();
});

test('a photo that is not uploaded yet survives Undo and a move, and sign-out warns of it', async ({
  createAccount,
  openDevice,
}) => {
  const [ada, ben] = [buildBaby(), buildBaby({ name: 'Ben' })];
  const account = await createAccount({ babies: [ada, ben] });
  const device = await openDevice(account);
  const { page } = device;
  await device.goOffline();
  await openHealth(device, 'Photos');
  await choosePhoto(device, await createGeotaggedJpeg());
  await getButton(page, 'Delete').click();
  await getButton(getToast(page), 'Undo').click();
  await getTiles(page).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('No photos yet')).toBeVisible();

  await page.reload();
  await device.openTab('More');
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Sign out/).click();
  await expect(page.getByText('1 photo hasn’t been uploaded.')).toBeVisible();
  await getButton(page, 'Stay signed in').click();
  await device.goOnline();
  await expect.poll(() => listServerPhotos(account)).toEqual([{ babyId: ben.id, status: 200 }]);
});

test("another caregiver's photo moves only with its file, and Undo returns it", async ({
  createAccount,
  openDevice,
}) => {
  const [ada, ben] = [buildBaby(), buildBaby({ name: 'Ben' })];
  const account = await createAccount({ babies: [ada, ben], premium: true });
  const caregiver = await createAccount({ caregiverOf: ada });
  const photo = buildEvent(ada, 'photo', { category: 'rash', note: 'Left cheek' });
  await caregiver.pushEvents([photo]);
  await caregiver.uploadPhoto(photo);
  const device = await openDevice(account);
  const { page } = device;
  await device.goOffline();
  await device.openTab('Calendar');
  await getButton(page, /^Photo · Rash.*Left cheek/).click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Not moved. Connect to download');

  await device.goOnline();
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(getToast(page), 'Undo').click();
  await getTiles(page).click();
  await expect(page.getByRole('radio', { name: 'Ada' })).toBeChecked();
  await expect(getButton(page, 'View full screen').locator('img')).toHaveCount(1);
  await page.getByRole('radio', { name: 'Ben' }).click();
  await getButton(page, 'Save').click();
  await expect.poll(() => listServerPhotos(account)).toEqual([{ babyId: ben.id, status: 200 }]);
});

test('the sample baby has photos and teething symptoms, but no tooth at three months', async ({
  createSampleAccount,
  openDevice,
}) => {
  const device = await openDevice(await createSampleAccount('baby'));
  const { page } = device;
  await openHealth(device, 'Photos');
  await expect(getTiles(page).locator('img')).toHaveCount(6);
  await page.getByRole('radio', { name: 'Teeth' }).click();
  await expect(page.getByText('0 of 20')).toBeVisible();
  await expect(getButton(page, /^Teething Drooling/)).toHaveCount(2);
});
