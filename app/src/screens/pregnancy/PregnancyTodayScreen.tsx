export function PregnancyTodayScreen() {
  return null;
}
