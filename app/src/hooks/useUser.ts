import type { UnitSystem, User } from '@moonwren/core';
import { createUserChange, withUserDefaults } from '@services/currentUser';
import { useRecord } from './useRecords';
import { useSaveChanges } from './useSaveChanges';
import { useSession } from './useServices';

export function useUser(): User {
  const { userId } = useSession();
  return withUserDefaults(userId, useRecord('users', userId));
}

export function useUnits(): UnitSystem {
  return useUser().units;
}

export function useUpdateUser() {
  const session = useSession();
  const saveChanges = useSaveChanges();
  return (fields: Partial<User>) => saveChanges([createUserChange(session, fields)]);
}
