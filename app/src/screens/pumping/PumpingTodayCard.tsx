export function PumpingTodayCard() {
  return null;
}
