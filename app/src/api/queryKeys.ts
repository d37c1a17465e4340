export const queryKeys = {
  billingPlans: ['billingPlans'] as const,
  getInvites: (babyId: string) => ['invites', babyId] as const,
};
