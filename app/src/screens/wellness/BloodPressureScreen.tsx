export function BloodPressureScreen() {
  return null;
}
