export function PregnancySetupScreen() {
  return null;
}
