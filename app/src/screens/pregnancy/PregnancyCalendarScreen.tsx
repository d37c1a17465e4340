export function PregnancyCalendarScreen() {
  return null;
}
