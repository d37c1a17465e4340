export function AppointmentSummaryScreen() {
  return null;
}
