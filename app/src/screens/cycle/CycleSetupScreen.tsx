export function CycleSetupScreen() {
  return null;
}
