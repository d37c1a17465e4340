import { v4, v5 } from 'uuid';

const ID_NAMESPACE = '6f0d5c1e-8a47-4b53-9c1b-2e7a9d34f6b8';

export function createRecordId(): string {
  return v4();
}

/** Returns the same UUID for the same `nameParts` on every device. */
export function deriveRecordId(...nameParts: string[]): string {
  return v5(JSON.stringify(nameParts), ID_NAMESPACE);
}
