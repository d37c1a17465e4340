export function CycleCalendarScreen() {
  return null;
}
