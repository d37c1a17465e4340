import {
  buildBaby,
  buildGrowth,
  expect,
  expectAccessible,
  getDaysAgo,
  getLocalTime,
  test,
  type Device,
} from './support';

async function openGrowth({ page, openTab }: Device) {
  await openTab('Insights');
  await page.getByRole('button', { name: /^Growth/ }).click();
}

test('a measurement is validated, charted, edited and deleted', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby({ birthDate: getDaysAgo(14) });
  const events = [buildGrowth(baby, { start: getLocalTime('12:00', 14), weightKg: 3.2 })];
  const device = await openDevice(await createAccount({ babies: [baby], events }));
  const { page } = device;
  const weightField = page.getByRole('textbox', { name: 'Weight' });
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await openGrowth(device);
  await page.getByRole('radio', { name: 'Length' }).click();
  await expect(page.getByText('No length yet')).toBeVisible();

  await page.getByRole('button', { name: 'Add measurement' }).click();
  await saveButton.click();
  await expect(page.getByText('Enter a weight, a length or a head circumference.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Length' }).fill('51.5');
  await expect(page.getByText('Enter a weight, a length or a head circumference.')).toBeHidden();
  await weightField.fill('3520');
  await expect(page.getByText('Enter 0.3 to 30 kg.')).toBeVisible();
  await weightField.fill('3,52');
  await page.getByRole('button', { name: /^When date/ }).click();
  await device.answerPicker(getDaysAgo(20));
  await expect(page.getByText('This can’t be before the birth date.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: '5m ago', exact: true }).click();
  await saveButton.click();

  await expect(page.getByRole('img', { name: /^Length by age.*51\.5 cm · 50th/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Weight' }).click();
  const row = page.getByRole('button', { name: /^3\.52 kg · \d+\w\w \+160 g a week/ });
  await expect(row).toBeVisible();
  await expectAccessible(page);

  await row.click();
  await weightField.fill('7.8');
  await saveButton.click();
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(weightField).toHaveValue('7.8');
  await saveButton.click();
  await page.getByRole('button', { name: 'Save anyway' }).click();
  await expect(page.getByText(/outside the chart’s lines/)).toBeVisible();

  await page.getByRole('button', { name: '7.80 kg · Above 99th' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('img', { name: /One measurement: 3\.20 kg/ })).toBeVisible();
});

test('a preterm baby is charted by corrected age, in imperial units', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby({ sex: 'male', birthDate: getDaysAgo(91), gestationDays: 32 * 7 });
  const events = [buildGrowth(baby, { start: getLocalTime('12:00', 91), weightKg: 1.8 })];
  const account = await createAccount({ babies: [baby], events, user: { units: 'imperial' } });
  const device = await openDevice(account);
  const { page } = device;
  await openGrowth(device);
  await expect(page.getByText(/WHO percentiles start at the due date/)).toBeVisible();

  await page.getByRole('button', { name: 'Add measurement' }).click();
  await page.getByRole('textbox', { name: 'Weight, pounds' }).fill('10');
  await page.getByRole('textbox', { name: 'Weight, ounces' }).fill('4');
  await page.getByRole('textbox', { name: 'Head circumference' }).fill('14.75');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Today · Corrected age 5 weeks')).toBeVisible();
  await expect(
    page.getByRole('button', { name: '10 lb 4 oz · 49th +7.7 oz a week' }),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Head' }).click();
  await expect(page.getByRole('button', { name: /^14\.75 in · \d+/ })).toBeVisible();
});

test('a measurement past 24 months is listed without a percentile', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby({ birthDate: getDaysAgo(800) });
  const events = [buildGrowth(baby, { weightKg: 12.4 })];
  const device = await openDevice(await createAccount({ babies: [baby], events }));
  await openGrowth(device);

  await expect(device.page.getByText(/charts end at 24 months/)).toBeVisible();
  await expect(device.page.getByRole('button', { name: '12.40 kg Today' })).toBeVisible();
});
