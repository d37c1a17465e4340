export const TIMER_ROUTES = { kick_count: 'KickCounter', contraction: 'ContractionTimer' } as const;
