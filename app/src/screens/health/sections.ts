export const HEALTH_SECTIONS = ['now', 'medicines', 'teeth', 'photos'] as const;
export type HealthSection = (typeof HEALTH_SECTIONS)[number];
