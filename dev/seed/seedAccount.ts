import {
  addMilliseconds,
  type Change,
  type DraftChange,
  type User,
  type VerifyResponse,
} from '@moonwren/core';
import { partition } from 'es-toolkit';
import type { DevServer } from '../server/devServer';
import { stampDrafts } from './changes';
import { createSeedContext } from './context';
import { uploadSamplePhoto } from './photoUpload';

export type SeedServer = Pick<DevServer, 'url' | 'admin'>;

/** Expected on a later run, after the baby was deleted or sharing ended in the app. */
const ACCESS_REJECTION_CODES = ['forbidden', 'sharing_paused'];

/** Returns what `POST /auth/verify` would, without a code. */
export async function issueSignIn(
  admin: SeedServer['admin'],
  email: string,
): Promise<VerifyResponse> {
  const user = await admin.findOrCreateAccount(email);
  return { user, ...(await admin.issueTokens(user.id)) };
}

async function uploadPhotos(server: SeedServer, userId: string, changes: Change[]): Promise<void> {
  const photos = changes.flatMap(({ collection, record }) =>
    collection === 'babyEvents' && record.type === 'photo' ? [record] : [],
  );
  if (photos.length > 0) {
    const { accessToken } = await server.admin.issueTokens(userId);
    for (const [index, photo] of photos.entries()) {
      await uploadSamplePhoto(server.url, accessToken, photo, index);
    }
  }
}

/**
 * Finds or creates an account to seed. Its history ends at the account's creation, so every run
 * generates the same records and none of them overwrites an edit made in the app.
 */
export async function openSeedAccount(server: SeedServer, email: string, seed: number) {
  const existingUser = await server.admin.findAccount(email);
  const user = existingUser ?? (await server.admin.findOrCreateAccount(email));
  const context = createSeedContext(seed, user.id, user.createdAt ?? user.updatedAt);

  /** The fields of every `users` draft are merged into the account's own record. */
  async function pushRecords(userFields: Partial<User>, drafts: DraftChange[]): Promise<void> {
    const [userDrafts, otherDrafts] = partition(drafts, (draft) => draft.collection === 'users');
    const record: User = Object.assign(
      { ...user },
      ...userDrafts.map((draft) => draft.record),
      userFields,
      { id: user.id, updatedAt: addMilliseconds(context.now, 1) },
    );
    const changes = stampDrafts([{ collection: 'users', record }, ...otherDrafts], context.now);
    const results = await server.admin.pushChanges(user.id, changes);
    for (const { id, error } of results) {
      if (error && !(existingUser && ACCESS_REJECTION_CODES.includes(error.code))) {
        throw new Error(`Sample record ${id} of ${email} was rejected: ${error.message}`);
      }
    }
    const appliedChanges = changes.filter((_, index) => results[index]?.status === 'applied');
    await uploadPhotos(server, user.id, appliedChanges);
  }

  return { userId: user.id, email, isNew: !existingUser, context, pushRecords };
}
