export function WarningSignsScreen() {
  return null;
}
