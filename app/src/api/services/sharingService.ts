import type { AxiosInstance } from 'axios';
import { idSchema, inviteSchema, type Invite } from '@moonwren/core';

export async function listInvites(http: AxiosInstance, babyId: string): Promise<Invite[]> {
  const { data } = await http.get<{ invites: unknown }>('/invites', { params: { babyId } });
  return inviteSchema.array().parse(data.invites);
}

export async function createInvite(http: AxiosInstance, babyId: string): Promise<void> {
  await http.post('/invites', { babyId });
}

export async function revokeInvite(http: AxiosInstance, code: string): Promise<void> {
  await http.delete(`/invites/${code}`);
}

/** Resolves with the baby's id. */
export async function acceptInvite(http: AxiosInstance, code: string): Promise<string> {
  const { data } = await http.post<{ babyId: unknown }>('/invites/accept', { code });
  return idSchema.parse(data.babyId);
}

export async function endMembership(http: AxiosInstance, membershipId: string): Promise<void> {
  await http.delete(`/members/${membershipId}`);
}
