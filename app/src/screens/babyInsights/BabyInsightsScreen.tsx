export function BabyInsightsScreen() {
  return null;
}
