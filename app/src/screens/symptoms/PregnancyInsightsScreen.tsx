export function PregnancyInsightsScreen() {
  return null;
}
