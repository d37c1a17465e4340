const FILE_SCHEME = 'file://';

export function toFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs opens `content://` URIs as they are, but does not decode `file://` URIs. */
export function toReadablePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
