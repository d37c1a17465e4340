import { partition } from 'es-toolkit';
import { generateHistoryByAge } from './babyHistory';
import { toBabyChanges } from './changes';
import { DEFAULT_SEED } from './context';
import { generateCycle } from './cycle';
import { generateHealth } from './health';
import { generatePhotos } from './photos';
import { generatePregnancy } from './pregnancy';
import { generatePumping } from './pumping';
import { openSeedAccount, type SeedServer } from './seedAccount';
import { getTestLoginEmail, TEST_LOGINS, type TestLoginName } from './testLoginList';
import { generateWellness } from './wellness';

const BABY_AGE_DAYS = 92;
const PREMIUM_DAYS = 365;
/** The share of each kind of entry that the partner logged. */
const PARTNER_SHARES: Record<string, number> = { feed_bottle: 0.8, diaper: 0.35, sleep: 0.25 };

type SeedAccount = Awaited<ReturnType<typeof openSeedAccount>>;

async function seedFamily(server: SeedServer, owner: SeedAccount, partner: SeedAccount) {
  const history = generateHistoryByAge(owner.context, BABY_AGE_DAYS);
  const context = { ...owner.context, ...history };
  const random = context.createRandom('author');
  const [partnerEvents, ownerEvents] = partition(history.events, ({ type }) =>
    random.drawBoolean(PARTNER_SHARES[type] ?? 0),
  );
  await owner.pushRecords({ mode: 'baby', displayName: 'Mom' }, [
    ...toBabyChanges([history.baby], ownerEvents),
    ...generateHealth(context),
    ...generatePhotos(context),
    ...generatePumping(context),
  ]);
  if (owner.isNew) {
    await server.admin.grantPremium(owner.userId, PREMIUM_DAYS);
    await server.admin.addCaregiver(history.baby.id, partner.userId);
  }
  const partnerChanges = owner.isNew ? toBabyChanges([], partnerEvents) : [];
  await partner.pushRecords({ mode: 'baby', displayName: 'Dad' }, partnerChanges);
}

async function seedPregnancy({ context, pushRecords }: SeedAccount) {
  const changes = generatePregnancy(context);
  const pregnancy = changes.find((change) => change.collection === 'pregnancies')?.record;
  const wellnessChanges = pregnancy ? generateWellness({ ...context, pregnancy }) : [];
  await pushRecords({ mode: 'pregnant' }, [...changes, ...wellnessChanges]);
}

async function seedCycle(server: SeedServer, { context, pushRecords, isNew, userId }: SeedAccount) {
  await pushRecords({ mode: 'cycle' }, generateCycle(context));
  if (isNew) {
    await server.admin.grantPremium(userId, PREMIUM_DAYS);
  }
}

/** Creates the test logins and their sample data. Running it again changes nothing. */
export async function seedTestLogins(server: SeedServer, domain?: string): Promise<void> {
  const openAccount = (name: TestLoginName) =>
    openSeedAccount(server, getTestLoginEmail(name, domain), DEFAULT_SEED);
  await seedFamily(server, await openAccount('baby'), await openAccount('partner'));
  await seedPregnancy(await openAccount('pregnant'));
  await seedCycle(server, await openAccount('cycle'));
  await openAccount('new');
}

export async function deleteTestLogins({ url, admin }: SeedServer): Promise<void> {
  for (const { name } of TEST_LOGINS) {
    const user = await admin.findOrCreateAccount(getTestLoginEmail(name));
    const { accessToken } = await admin.issueTokens(user.id);
    const response = await fetch(`${url}/account`, {
      method: 'DELETE',
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    if (!response.ok) {
      throw new Error(`Deletion of account ${user.email} returned status ${response.status}`);
    }
  }
}
