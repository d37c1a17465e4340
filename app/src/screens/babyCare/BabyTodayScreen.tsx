export function BabyTodayScreen() {
  return null;
}
