import { useCallback } from 'react';
import { i18n } from '@i18n/i18n';
import { useRecords } from './useRecords';
import { useSession } from './useServices';

/** Returns a function that gives "by Dad" for another person's record, and `undefined` for one's own. */
export function useAuthorLabel() {
  const { userId } = useSession();
  const memberships = useRecords('memberships');
  return useCallback(
    ({ authorId }: { authorId?: string }): string | undefined => {
      if (authorId === userId) {
        return undefined;
      }
      const name = memberships.find((membership) => membership.userId === authorId)?.displayName;
      return i18n.t('byAuthor', { name: name ?? i18n.t('unnamedAuthor') });
    },
    [memberships, userId],
  );
}
