export const cacheKeys = {
  billingPlans: ['billingPlans'] as const,
  getInvites: (babyId: string) => ['invites', babyId] as const,
  getChat: (threadId: string) => ['chat', threadId] as const,
  getPatterns: (cycleStart: string) => ['patterns', cycleStart] as const,
};
