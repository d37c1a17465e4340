export function CycleTodayScreen() {
  return null;
}
