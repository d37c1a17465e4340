export function BabySetupScreen() {
  return null;
}
