import { useHasPremium } from '@hooks/usePremium';
import { useDatabaseStatus, useRecords } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';

/** The shared babies whose owner, this user or another, has no active entitlement. */
export function usePausedBabyIds(): string[] {
  const { userId } = useSession();
  const hasPremium = useHasPremium();
  const babies = useRecords('babies');
  const memberships = useRecords('memberships');
  const babyAccess = useDatabaseStatus((status) => status.babyAccess);
  const isSharedByUser = (babyId: string) =>
    babies.some(({ id, ownerId }) => id === babyId && ownerId === userId) &&
    memberships.some((member) => member.babyId === babyId && member.role === 'caregiver');
  return Object.keys(babyAccess).filter(
    (babyId) => babyAccess[babyId] === 'paused' || (!hasPremium && isSharedByUser(babyId)),
  );
}
