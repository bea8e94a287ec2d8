const FILE_SCHEME = 'file://';

/** Converts an absolute path to a percent-encoded `file://` URI. */
export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Converts a percent-encoded `file://` URI to an absolute path. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}
