export function WellnessTimerBar() {
  return null;
}
