export function CycleInsightsScreen() {
  return null;
}
