const SCHEME = 'file://';

export function toFileUri(absolutePath: string): string {
  return SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function toAbsolutePath(fileUri: string): string {
  // blob-util would resolve a `content:` URI to the user's original, and move or delete that.
  if (!fileUri.startsWith(SCHEME)) {
    throw new TypeError('Not a file URI');
  }
  return decodeURIComponent(fileUri.slice(SCHEME.length));
}
