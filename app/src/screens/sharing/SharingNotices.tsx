export function SharingNotices() {
  return null;
}
