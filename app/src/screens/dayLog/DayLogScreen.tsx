export function DayLogScreen() {
  return null;
}
