export function ChatThreadsScreen() {
  return null;
}
