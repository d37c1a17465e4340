import { createRecordId, type DraftChange } from '@moonwren/core';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { buildBaby, buildRecord, expect, expectAccessible, getDaysAgo, test } from './support';
import { SMALL_PHONE_VIEWPORT } from './support/chromium';
import { buildDayLogChange, buildPregnancyChange } from './support/dayLogs';
import { getButton } from './support/locators';
import { clickDialogButton, openFromMore } from './support/sharing';
import { LanguageModelError } from '../server/src/ai/languageModel';
import { standInModel } from '../dev/server/standInModel';

const STAND_IN_TEXT = 'stand-in, not a language model';
const buildMarkdownAnswer = (url: string) => `## Cluster feeding

Many newborns feed **every hour** in the evening. It is tiring, and it *usually* eases by 3 to 4 months.

- Settle somewhere comfortable, with water and a snack in reach.
- Follow [feeding cues](${url}/cues) rather than the clock.

1. Count wet diapers.
2. Rest when you can.

![Chart](${url}/chart.png) [![Chart](${url}/linked.png)](${url})

<b>Raw</b> <img src="/untrusted/raw.png">

> Call your doctor if your baby is hard to wake or has fewer wet diapers.`;

const { generateReply } = standInModel;
test.afterEach(() => {
  standInModel.generateReply = generateReply;
});

const getInput = (page: Page) => page.getByRole('textbox', { name: 'Your question' });
const getAnswers = (page: Page) => page.getByRole('article', { name: 'Answer' });

async function askQuestion(page: Page, text: string) {
  await getInput(page).fill(text);
  await getButton(page, 'Send').click();
}

function failNextRequest(page: Page, status: number, code: string) {
  const json = { error: { code, message: code } };
  return page.route('**/ai/*', (route) => route.fulfill({ status, json }), { times: 1 });
}

function failNextReply(reason: LanguageModelError['reason']) {
  standInModel.generateReply = async () => {
    standInModel.generateReply = generateReply;
    throw new LanguageModelError(reason);
  };
}

function buildCycleChanges(daysAgo: number): DraftChange[] {
  return [
    { collection: 'periods', record: buildRecord({ start: getDaysAgo(daysAgo) }) },
    buildDayLogChange(daysAgo, { symptoms: ['cramps'] }),
  ];
}

test('a chat is answered in Markdown, read offline and deleted', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()], premium: true });
  const device = await openDevice(account);
  const { page } = device;
  await openFromMore(device, 'Ask AI');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await getButton(page, 'New chat').click();
  await expect(page.getByText('Not medical advice.').last()).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();

  const modelCall = new Promise<(reply: string) => void>((resolveCall) => {
    standInModel.generateReply = () => new Promise((resolveReply) => resolveCall(resolveReply));
  });
  const question = 'Why does she feed **all** evening? <b>Help</b>';
  await askQuestion(page, question);
  await getButton(page, 'Back').click();
  await getButton(page, /^Why does she feed/).click();
  await expect(page.getByText('Writing an answer')).toBeVisible();
  const requestUrls: string[] = [];
  page.context().on('request', (request) => requestUrls.push(request.url()));
  (await modelCall)(buildMarkdownAnswer(new URL('/untrusted', page.url()).href));
  const answer = getAnswers(page);
  await expect(answer.getByText('every hour', { exact: true }).last()).toHaveCSS(
    'font-family',
    /SemiBold/,
  );
  await expect(page.getByText(question).last()).toBeVisible();
  await answer.getByText('feeding cues').click();
  await expect(answer.locator('img, a, b')).toHaveCount(0);
  await expect(answer).toContainText('<b>Raw</b> <img src="/untrusted/raw.png">');
  await expect(getInput(page)).toHaveValue('');
  await expectAccessible(page);
  expect(requestUrls.filter((url) => url.includes('untrusted'))).toEqual([]);
  expect(page.context().pages()).toHaveLength(1);

  standInModel.generateReply = generateReply;
  await askQuestion(page, 'And at night?');
  await expect(page.getByText(STAND_IN_TEXT)).toBeInViewport();
  await getInput(page).fill('One more thing');

  await device.goOffline();
  await expect(getInput(page)).not.toBeEditable();
  await page.reload();
  await openFromMore(device, 'Ask AI');
  await expectAccessible(page);
  await getButton(page, /^Why does she feed.*Draft/).click();
  await expect(page.getByText(STAND_IN_TEXT)).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
  await expect(getInput(page)).toBeDisabled();
  await expect(getInput(page)).toHaveValue('One more thing');
  await expect(getButton(page, 'Send')).toBeDisabled();

  await device.goOnline();
  await getButton(page, 'Delete chat').click();
  await clickDialogButton(page, 'Delete');
  await expect(page.getByText('No chats yet')).toBeVisible();
  expect(await account.listRecords('chatMessages')).toEqual([]);
});

test('a question survives every failure and is stored once', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()], premium: true });
  const device = await openDevice(account);
  const { page } = device;
  await openFromMore(device, 'Ask AI');
  await getButton(page, 'New chat').click();
  await getInput(page).fill('a'.repeat(2001));
  await expect(page.getByRole('alert')).toContainText('up to 2000 characters');
  await expect(getButton(page, 'Send')).toBeDisabled();

  const question = 'How long should a nap be?';
  await failNextRequest(page, 503, 'model_not_configured');
  await askQuestion(page, question);
  await expect(page.getByRole('alert')).toContainText('AI isn’t set up');
  for (const [injectFailure, message] of [
    [() => failNextReply('invalid_reply'), 'couldn’t answer'],
    [() => failNextReply('timeout'), 'took too long'],
    [() => failNextRequest(page, 429, 'rate_limited'), 'today’s AI limit'],
  ] as const) {
    await injectFailure();
    await getButton(page, 'Try again').click();
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(getInput(page)).toHaveValue(question);
  }

  await account.setPremium(false);
  await getButton(page, 'Try again').click();
  await getButton(page, 'Start 7-day free trial').click();
  await expect(getAnswers(page)).toHaveCount(1);

  // The server stores this question, but its response is lost.
  await page.route('**/ai/chat', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await askQuestion(page, 'And how many?');
  await expect(getAnswers(page)).toHaveCount(2);
  await expect(getInput(page)).toHaveValue('');
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await account.listRecords('chatMessages')).toHaveLength(4);

  const [thread] = await account.listRecords('chatThreads');
  await account.client.request('DELETE', `/ai/threads/${thread?.id}`);
  await askQuestion(page, 'Is this still here?');
  await expect(page.getByText('That chat was deleted')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getAnswers(page)).toHaveCount(1);
  expect(await account.listRecords('chatThreads')).toMatchObject([
    { title: 'Is this still here?' },
  ]);
});

for (const [mode, buildChanges] of [
  ['cycle', () => buildCycleChanges(3)],
  ['pregnant', () => [buildPregnancyChange()]],
] as const) {
  test(`More opens the chat in ${mode} mode after a purchase`, async ({
    createAccount,
    openDevice,
  }) => {
    const device = await openDevice(
      await createAccount({ user: { mode }, changes: buildChanges() }),
    );
    const { page } = device;
    await openFromMore(device, 'Ask AI');
    await getButton(page, 'Start 7-day free trial').click();
    await getButton(page, 'New chat').click();
    await askQuestion(page, 'Why am I tired?');
    await expect(getAnswers(page)).toContainText(`Mode: ${mode}`);
  });
}

test('a long chat opens at its end on a small phone, and is deleted without premium', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()], premium: true });
  const threadId = createRecordId();
  for (const index of range(30)) {
    await account.client.request('POST', '/ai/chat', { threadId, text: `Question ${index}` });
  }
  await account.setPremium(false);
  const device = await openDevice(account, { viewport: SMALL_PHONE_VIEWPORT });
  const { page } = device;
  await openFromMore(device, 'Ask AI');
  await getButton(page, /^Question 0/).click();
  await expect(page.getByText('Question 29')).toBeInViewport();

  await askQuestion(page, 'Is this usual? '.repeat(60));
  await expect(getButton(page, 'Start 7-day free trial')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText('This needs Premium.');
  await expect(getButton(page, 'Try again')).toBeInViewport({ ratio: 1 });

  await device.goOffline();
  await getButton(page, 'Delete chat').click();
  await clickDialogButton(page, 'Delete');
  await expect(page.getByText('Check your signal')).toBeVisible();
  await device.goOnline();
  await expect(getInput(page)).toHaveValue(/^Is this usual/);
  await getButton(page, 'Delete chat').click();
  await clickDialogButton(page, 'Delete');
  await expect(page.getByText('No chats yet')).toBeVisible();
  expect(await account.listRecords('chatMessages')).toEqual([]);
});

test('a pregnancy week prefills a question and keeps an edit', async ({
  createAccount,
  openDevice,
}) => {
  const changes = [buildPregnancyChange(), buildDayLogChange(2, { symptoms: ['heartburn'] })];
  const account = await createAccount({ user: { mode: 'pregnant' }, premium: true, changes });
  const { page } = await openDevice(account);
  await getButton(page, /Week 29/).click();
  await getButton(page, /^Ask AI/).click();
  await expect(getInput(page)).toHaveValue(/week 29/);
  await getInput(page).fill('Is heartburn usual in week 29?');
  await getButton(page, 'Back').click();
  await getButton(page, /^Ask AI/).click();
  await expect(getInput(page)).toHaveValue('Is heartburn usual in week 29?');
  await getButton(page, 'Send').click();
  await expect(getAnswers(page)).toContainText(/Pregnancy week: 29.*heartburn/);
  await expect(getInput(page)).toHaveValue('');

  await getButton(page, 'Back').click();
  await getButton(page, /^Ask AI/).click();
  await getButton(page, 'Send').click();
  await expect(getAnswers(page)).toHaveCount(1);
  expect(await account.listRecords('chatThreads')).toHaveLength(2);
});

test('patterns need three cycles and premium, then stay for the cycle', async ({
  createAccount,
  openDevice,
}) => {
  const changes = [
    ...[66, 38].flatMap(buildCycleChanges),
    buildDayLogChange(41, { symptoms: ['bloating'] }),
  ];
  const account = await createAccount({ user: { mode: 'cycle' }, changes });
  const device = await openDevice(account);
  const { page } = device;
  await device.openTab('Insights');
  await expect(page.getByText('2 of 3 cycles with symptoms')).toBeVisible();

  await account.pushChanges(buildCycleChanges(10));
  failNextReply('network');
  await getButton(page, 'Unlock patterns').scrollIntoViewIfNeeded();
  await getButton(page, 'Unlock patterns').click();
  await getButton(page, 'Start 7-day free trial').click();
  await expect(page.getByText('The AI couldn’t answer.')).toBeVisible();
  await device.goOffline();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await failNextRequest(page, 503, 'model_not_configured');
  await device.goOnline();
  await expect(page.getByText('AI isn’t set up')).toBeVisible();
  await getButton(page, 'Try again').click();
  const statement = page.getByText('cramps in the menstrual phase in 3 of 3 cycles');
  await expect(statement).toBeVisible();
  await expect(page.getByText(STAND_IN_TEXT)).toBeVisible();
  await expectAccessible(page);

  await device.openTab('Today');
  await getButton(page, /^Ask AI/).click();
  await askQuestion(page, 'Why am I tired?');
  await expect(getAnswers(page)).toContainText('Cycle day: 11');

  await device.goOffline();
  await page.reload();
  await device.openTab('Insights');
  await expect(statement).toBeVisible();
});
