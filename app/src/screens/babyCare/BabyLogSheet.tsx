export function BabyLogSheet(_props: { onClose(): void }) {
  return null;
}
