export function PumpingScreen() {
  return null;
}
