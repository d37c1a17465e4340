import {
  buildBaby,
  buildEvent,
  expect,
  expectAccessible,
  getLocalTime,
  getMinutesAgo,
  test,
} from './support';
import { getButton, getToast } from './support/locators';
import {
  buildContainerChange,
  expectContainerRows,
  fillFields,
  getContainerRows,
  openPumping,
} from './support/pumping';

test('a working day: three sessions are stored, frozen and thawed, and a caregiver feeds offline', async ({
  createAccount,
  openDevice,
}) => {
  test.slow();
  const baby = buildBaby();
  const owner = await createAccount({ babies: [baby], premium: true });
  const caregiver = await createAccount({ caregiverOf: baby });
  const { page } = await openDevice(owner, { now: getLocalTime('08:00', 1) });
  const recordSession = async (Left: string, Right: string, destination: string) => {
    await getButton(page, 'Start pumping').click();
    await expect(getButton(page, 'Pause Both')).toBeVisible();
    await page.clock.fastForward('20:00');
    await getButton(page, 'Finish pumping').click();
    await fillFields(page, { Left, Right });
    await page.getByRole('checkbox', { name: destination }).click();
  };
  const saveAndAdvanceClock = async (rowCount: number) => {
    await getButton(page, 'Save').click();
    await expect(getContainerRows(page)).toHaveCount(rowCount);
    await page.clock.fastForward('02:40:00');
  };

  await openPumping(page);
  await expect(page.getByText('No milk stored')).toBeVisible();
  await recordSession('90', '80', 'Fridge');
  await getButton(page, 'Split over containers').click();
  await fillFields(page, { 'Container 1': '100' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Together that’s more than the 170 ml you pumped.')).toBeVisible();
  await fillFields(page, { 'Container 2': '70' });
  await expectAccessible(page);
  await saveAndAdvanceClock(2);
  await recordSession('70', '50', 'Cooler');
  await saveAndAdvanceClock(3);
  await recordSession('45', '40', 'Fridge');
  await saveAndAdvanceClock(4);

  await getButton(page, /^120 ml · use first/).click();
  await getButton(page, 'To fridge').click();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await getButton(page, /^100 ml/).click();
  await getButton(page, 'Freeze').click();
  await getButton(page, 'Thaw in fridge').click();
  await expect(page.getByText('Thawed milk can’t be frozen again.')).toBeVisible();
  await expect(getButton(page, 'Freeze')).toBeHidden();
  await getButton(page, 'Back').click();

  const second = await openDevice(caregiver, { now: getLocalTime('18:00', 1) });
  await expect(second.page.getByText(/^Use 100 ml of milk by tomorrow, 5:0\d PM/)).toBeVisible();
  await expect(getButton(second.page, 'Start pumping')).toBeHidden();
  await second.goOffline();
  await getButton(second.page, 'Bottle').click();
  await fillFields(second.page, { Amount: '130' });
  await expect(second.page.getByRole('checkbox', { checked: true })).toHaveText([
    /^All 100 ml.*Thawed/,
    /^30 ml of 70 ml/,
  ]);
  await expectAccessible(second.page);
  await getButton(second.page, 'Save').click();
  await expect(getToast(second.page)).toContainText('Bottle saved');
  await getButton(page, /^85 ml/).click();
  await getButton(page, 'Freeze').click();
  await getButton(page, 'Back').click();
  await second.page.reload();
  await openPumping(second.page);
  await second.goOnline();

  for (const devicePage of [page, second.page]) {
    await expect(devicePage.getByRole('radio')).toHaveText(['Fridge · 160 ml', 'Freezer · 85 ml']);
    await expectContainerRows(devicePage, [/^40 ml · use first.*8:2\d AM/, /^120 ml.*11:2\d AM/]);
    await expect(devicePage.getByRole('group', { name: '375 ml today' })).toBeVisible();
  }
  await expectAccessible(page);
});

test('two offline draws of one container are flagged until one bottle is corrected', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const changes = [
    buildContainerChange(baby, { initialMl: 100 }),
    buildContainerChange(baby, { initialMl: 90, pumpedAt: getMinutesAgo(60) }),
  ];
  const first = await openDevice(await createAccount({ babies: [baby], changes, premium: true }));
  const second = await openDevice(await createAccount({ caregiverOf: baby }));
  await second.goOffline();
  for (const { page } of [first, second]) {
    await getButton(page, 'Bottle').click();
    await getButton(page, 'Save').click();
    await openPumping(page);
  }
  await second.goOnline();
  for (const { page } of [first, second]) {
    await expect(page.getByRole('alert')).toContainText('20 ml more was logged');
    await expectContainerRows(page, [/^90 ml/]);
  }

  await getButton(first.page, 'Review').click();
  await getButton(first.page, /^Bottle, 60 ml/)
    .first()
    .click();
  await first.page.getByRole('checkbox', { name: /^90 ml/ }).click();
  await getButton(first.page, 'Save').click();
  await expectContainerRows(second.page, [/^40 ml/, /^30 ml/]);
  await expect(second.page.getByRole('alert')).toBeHidden();
});

test('a session that two offline devices store is in the stash once', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const events = [buildEvent(baby, 'pump', { start: getMinutesAgo(40), end: getMinutesAgo(20) })];
  const account = await createAccount({ babies: [baby], events });
  const [first, second] = [await openDevice(account), await openDevice(account)];
  await first.goOffline();
  for (const { page } of [first, second]) {
    await openPumping(page);
    await getButton(page, 'Add it').click();
    await fillFields(page, { Left: '60', Right: '40' });
    await page.getByRole('checkbox', { name: 'Fridge' }).click();
    if (page === first.page) {
      await getButton(page, 'Split over containers').click();
    }
    await getButton(page, 'Save').click();
  }
  await first.goOnline();
  await expectContainerRows(first.page, [/^100 ml/]);

  await getButton(first.page, /^100 ml/).click();
  await getButton(first.page, 'Edit milk').click();
  await getButton(first.page, 'Delete').click();
  await expect(second.page.getByText('No milk stored')).toBeVisible();
});

test('twins share a stash that follows a bottle’s edits; a caregiver of one sees that baby’s part', async ({
  createAccount,
  openDevice,
}) => {
  const [ada, ben] = [buildBaby(), buildBaby({ name: 'Ben' })];
  const changes = [
    buildContainerChange(ben, { initialMl: 100 }),
    buildContainerChange(ada, { initialMl: 70, initialLocation: 'freezer' }),
    buildContainerChange(ada, {
      initialMl: 50,
      initialLocation: 'freezer',
      pumpedAt: getLocalTime('09:00', 300),
    }),
  ];
  const { page } = await openDevice(
    await createAccount({ babies: [ada, ben], changes, premium: true }),
  );
  const editBottle = async (option: string) => {
    await getButton(page, /^Bottle, 60 ml/).click();
    await page.getByRole('radio', { name: option }).click();
    await getButton(page, 'Save').click();
  };
  const expectVolume = (volume: string) =>
    expect(page.getByText(volume, { exact: true }).filter({ visible: true })).toBeVisible();

  await getButton(page, 'Bottle').click();
  await getButton(page, 'Save').click();
  await openPumping(page);
  await getButton(page, /^40 ml/).click();
  await editBottle('Ben');
  await expectVolume('40 ml');
  await editBottle('Formula');
  await expectVolume('100 ml');
  await getButton(page, 'Undo').click();
  await expectVolume('40 ml');
  await getButton(page, /^Bottle, 60 ml/).click();
  await getButton(page, 'Delete').click();
  await expectVolume('100 ml');

  const second = await openDevice(await createAccount({ caregiverOf: ada }));
  await openPumping(second.page);
  await expect(second.page.getByRole('radio')).toHaveText(['Fridge · 0 ml', 'Freezer · 120 ml']);
  await second.page.getByRole('radio', { name: 'Freezer' }).click();
  await getButton(second.page, 'Thaw 50 ml').dblclick({ delay: 40 });
  await expect(second.page.getByRole('radio')).toHaveText(['Fridge · 50 ml', 'Freezer · 70 ml']);
});

test('milk is added by hand, combined and partly discarded, and expired milk is never offered', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const changes = [
    buildContainerChange(baby, {
      initialMl: 30,
      initialLocation: 'room',
      pumpedAt: getMinutesAgo(250),
    }),
    buildContainerChange(baby, { initialMl: 100 }),
  ];
  const { page } = await openDevice(await createAccount({ babies: [baby], changes }));
  await getButton(page, 'Bottle').click();
  await expect(page.getByRole('checkbox')).toHaveText([/^60 ml of 100 ml/]);
  await getButton(page, 'Back').click();

  await openPumping(page);
  await expect(page.getByText('30 ml is past its use-by.')).toBeVisible();
  await getButton(page, 'Discard').click();
  await expect(getContainerRows(page)).toHaveCount(1);
  await getButton(page, 'Undo').click();
  await getButton(page, /^30 ml Expired/).click();
  await expect(getButton(page, 'To fridge')).toBeHidden();
  await getButton(page, 'It was moved earlier').click();
  await getButton(page, '30m ago').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Use for a bottle')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Add milk').click();
  await fillFields(page, { Amount: '80', Label: 'Bag 12' });
  await page.getByRole('switch', { name: 'It was frozen before' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await getButton(page, /^100 ml/).click();
  await getButton(page, 'Combine').click();
  await page.getByRole('checkbox', { name: /Bag 12/ }).click();
  await getButton(page, 'Combine into 180 ml').click();
  await expect(page.getByRole('heading', { name: 'Bag 12' })).toBeVisible();
  await getButton(page, 'Take some out').click();
  await fillFields(page, { Amount: '200' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter 1 to 180 ml.')).toBeVisible();
  await fillFields(page, { Amount: '20' });
  await page.getByRole('radio', { name: 'Discarded' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Discarded 20 ml/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expectContainerRows(page, [
    /^160 ml · use firstUse by tomorrow.*Thawed · Bag 12/,
    /^30 ml/,
  ]);
});
