import {
  createRecordId,
  getNextUpdatedAt,
  type Baby,
  type BabyEvent,
  type CollectionName,
  type DraftChange,
  type RecordOf,
  type User,
} from '@moonwren/core';
import { stampDrafts, toBabyChanges } from '../../dev/seed/changes';
import { uploadSamplePhoto } from '../../dev/seed/photoUpload';
import type { TestServer } from '../../dev/testing/testServer';
import { buildRecord } from './builders';
import { getMinutesAgo } from './time';

const PREMIUM_DAYS = 30;

export interface AccountOptions {
  /** Default: a unique address. */
  email?: string;
  /** `mode` defaults to `baby` if the account has a baby. Without a mode, onboarding opens. */
  user?: Partial<User>;
  premium?: boolean;
  babies?: Baby[];
  events?: BabyEvent[];
  /** Records of any other collection. */
  changes?: DraftChange[];
  /** Another account's baby. It syncs only while that account has premium. */
  caregiverOf?: Baby;
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Acts on the server as the user with `email`, like another of their devices. */
export async function openAccount(server: TestServer, email: string) {
  const client = await server.createClient(email);
  const { userId } = client;

  /** Throws if the server rejects a change. */
  async function pushChanges(drafts: DraftChange[]): Promise<void> {
    const results = await server.admin.pushChanges(userId, stampDrafts(drafts, getMinutesAgo(0)));
    for (const { id, error } of results) {
      if (error) {
        throw new Error(`The server rejected record ${id} as ${error.code}: ${error.message}`);
      }
    }
  }

  /** Returns the server's records, without deleted ones. */
  async function listRecords<Name extends CollectionName>(name: Name): Promise<RecordOf<Name>[]> {
    const { changes } = await client.pullAll();
    return changes
      .filter(({ collection, record }) => collection === name && !record.deleted)
      .map(({ record }) => record as RecordOf<Name>);
  }

  const getUser = () => server.admin.findOrCreateAccount(email);

  async function updateUser(fields: Partial<User>): Promise<void> {
    const user = await getUser();
    const updatedAt = getNextUpdatedAt(user, buildRecord({}));
    await pushChanges([{ collection: 'users', record: { ...user, ...fields, updatedAt } }]);
  }

  return {
    userId,
    email,
    client,
    getUser,
    updateUser,
    listRecords,
    pushChanges,
    pushEvents: (events: BabyEvent[]) => pushChanges(toBabyChanges([], events)),
    uploadPhoto: (photo: BabyEvent, variant?: number) =>
      uploadSamplePhoto(server.url, client.tokens.accessToken, photo, variant),
    setPremium: (isPremium: boolean) =>
      server.admin.grantPremium(userId, isPremium ? PREMIUM_DAYS : 0),
  };
}

export async function createAccount(
  server: TestServer,
  options: AccountOptions = {},
): Promise<Account> {
  const { babies = [], events = [], changes = [], caregiverOf } = options;
  const account = await openAccount(server, options.email ?? `${createRecordId()}@moonwren.test`);
  const hasBaby = babies.length > 0 || caregiverOf !== undefined;
  await account.updateUser({ mode: hasBaby ? 'baby' : undefined, ...options.user });
  if (options.premium) {
    await account.setPremium(true);
  }
  if (caregiverOf) {
    await server.admin.addCaregiver(caregiverOf.id, account.userId);
  }
  await account.pushChanges([...toBabyChanges(babies, events), ...changes]);
  return account;
}
