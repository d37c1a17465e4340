import { addMilliseconds, MINUTE_MS } from '@moonwren/core';
import { generateHistoryByAge } from '../../../../dev/seed/babyHistory';
import { toBabyChanges } from '../../../../dev/seed/changes';
import { createSeedContext, DEFAULT_SEED } from '../../../../dev/seed/context';
import { generateCycle } from '../../../../dev/seed/cycle';
import { generateHealth } from '../../../../dev/seed/health';
import { generatePhotos } from '../../../../dev/seed/photos';
import { buildSamplePregnancy, generatePregnancy } from '../../../../dev/seed/pregnancy';
import { generatePumping } from '../../../../dev/seed/pumping';
import { generateWellness } from '../../../../dev/seed/wellness';

/** Local noon, so that the sample data is the same in every time zone. */
export const NOW = new Date(2026, 6, 15, 12).toISOString();
export const USER_ID = '00000000-0000-4000-8000-000000000001';

const BABY_AGE_DAYS = 21;

const context = createSeedContext(DEFAULT_SEED, USER_ID, NOW);
const babyContext = { ...context, ...generateHistoryByAge(context, BABY_AGE_DAYS) };

export const { baby } = babyContext;
export const pregnancy = buildSamplePregnancy(context);

function buildChange(collection, name, fields) {
  return { collection, record: { id: context.createId(name), userId: USER_ID, ...fields } };
}

const premium = buildChange('entitlements', 'premium', { active: true, inTrial: false });

const askedAt = addMilliseconds(NOW, -MINUTE_MS);
const thread = buildChange('chatThreads', 'thread', { createdAt: askedAt, title: 'Why so tired?' });
const MARKDOWN_ANSWER = [
  '# Sleep',
  'It is **common**, *often* `brief` and [harmless](https://example.invalid). ![](x.png)',
  '- Rest\n  1. Nap\n- Eat',
  '> Ask a clinician.',
  '---',
  '```\ncode\n```',
  '| Day | Energy |\n| - | - |\n| 1 | Low |',
].join('\n\n');
const chat = [
  thread,
  ...[
    { role: 'user', text: 'Why so tired?', createdAt: askedAt },
    { role: 'assistant', text: MARKDOWN_ANSWER, createdAt: NOW },
  ].map((message) =>
    buildChange('chatMessages', message.role, { ...message, threadId: thread.record.id }),
  ),
];

/** The arguments of `createSignedInPlatform`, by mode. */
export const SAMPLE_ACCOUNTS = {
  baby: {
    user: { mode: 'baby', displayName: 'Mom' },
    changes: [
      premium,
      ...toBabyChanges([baby], babyContext.events),
      ...generateHealth(babyContext),
      ...generatePhotos(babyContext),
      ...generatePumping(babyContext),
    ],
  },
  pregnant: {
    user: { mode: 'pregnant' },
    changes: [
      premium,
      ...generatePregnancy(context),
      ...generateWellness({ ...context, pregnancy }),
    ],
  },
  cycle: { user: { mode: 'cycle' }, changes: [premium, ...generateCycle(context), ...chat] },
};

/** Returns the last generated record of `collection`, of `type` if given. */
export function findSampleRecord(collection, type?) {
  return Object.values(SAMPLE_ACCOUNTS)
    .flatMap(({ changes }) => changes)
    .findLast(
      (change) => change.collection === collection && (!type || change.record.type === type),
    )?.record;
}
