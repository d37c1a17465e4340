export function DueMedicines() {
  return null;
}
