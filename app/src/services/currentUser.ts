import type { DraftChange, User } from '@moonwren/core';
import type { UserSession } from './types';

type UserSource = Pick<UserSession, 'database' | 'userId'>;

/** Stands in while the stored user record is being refetched after a storage fault. */
const DEFAULT_USER_FIELDS = {
  units: 'metric',
  nightMode: 'auto',
  deleted: false,
  updatedAt: new Date(0).toISOString(),
} as const;

export function withUserDefaults(userId: string, user: User | undefined): User {
  return user ?? { id: userId, ...DEFAULT_USER_FIELDS };
}

export function readUser({ database, userId }: UserSource): User {
  return withUserDefaults(userId, database.getRecord('users', userId));
}

/** Returns the change that sets `fields` on the user's record, to save alone or with others. */
export function createUserChange(session: UserSource, fields: Partial<User>): DraftChange {
  return { collection: 'users', record: { ...readUser(session), ...fields } };
}
