export const TEST_LOGINS = [
  { name: 'baby', description: 'Three months of care, premium' },
  { name: 'partner', description: 'A caregiver of the same baby' },
  { name: 'pregnant', description: 'A pregnancy in progress' },
  { name: 'cycle', description: 'Eight cycles, with premium' },
  { name: 'new', description: 'No data; starts at onboarding' },
] as const;

export type TestLoginName = (typeof TEST_LOGINS)[number]['name'];

export function getTestLoginEmail(name: TestLoginName, domain = 'moonwren.test'): string {
  return `${name}@${domain}`;
}
