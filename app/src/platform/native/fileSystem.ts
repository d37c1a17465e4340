import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** `unlink` removes a file or a directory tree, and rejects if the path does not exist. */
export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}
