import type { Baby } from '@moonwren/core';

export function PhotosSection(_props: { baby: Baby }) {
  return null;
}
