export function PastPregnanciesScreen() {
  return null;
}
