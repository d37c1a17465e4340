export function PostpartumCard() {
  return null;
}
