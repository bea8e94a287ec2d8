import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  buildDirectoryUrl,
  findTransferAddressError,
} from '../../domain/transferAddress';
import { throwIfAborted, UserFacingError } from '../../domain/UserFacingError';

const CHECK_TIMEOUT_MS = 10000;
const UNAUTHORIZED_STATUS = 401;

const TIMEOUT_MESSAGE =
  'The computer did not answer. Check the address, and that the phone and the computer are on the same Wi-Fi.';
const UNREACHABLE_MESSAGE =
  'Could not connect to the computer. Check the address, that the receiving program is running, and that Plugmark may use the local network.';
const INTERRUPTED_MESSAGE =
  'The connection was lost before the computer confirmed the file. Check the Wi-Fi and send it again.';
const REDIRECT_MESSAGE =
  'That address redirects to another one. Enter the address that it leads to.';
const MISSING_DIRECTORY_MESSAGE =
  'The computer has no folder at that address. Check the end of the address.';
const UNSUPPORTED_MESSAGE =
  'The program at that address does not accept files. Check the address and its port number.';
const MESSAGES_BY_STATUS = {
  401: 'The computer did not accept the user name and password.',
  403: 'You do not have permission to save files in that folder.',
  404: MISSING_DIRECTORY_MESSAGE,
  405: UNSUPPORTED_MESSAGE,
  409: MISSING_DIRECTORY_MESSAGE,
  413: 'The file is larger than the computer accepts.',
  423: 'A file with this name is open on the computer. Close it and send again.',
  501: UNSUPPORTED_MESSAGE,
  507: 'The computer has no space left for the file.',
};

function describeStatus(status) {
  if (status >= 300 && status < 400) {
    return REDIRECT_MESSAGE;
  }
  return (
    MESSAGES_BY_STATUS[status] ??
    `The computer could not save the file (error ${status}).`
  );
}

function createStatusError(method, status) {
  return new UserFacingError(`${method} returned HTTP status ${status}`, {
    userMessage: describeStatus(status),
  });
}

function buildAuthorizationHeaders(userName, password) {
  if (!userName && !password) {
    return {};
  }
  const bytes = utf8fromStringLoose(`${userName ?? ''}:${password ?? ''}`);
  return { Authorization: `Basic ${toBase64(bytes)}` };
}

/**
 * Finds an absent computer or a wrong password before a large upload. Any other
 * status is left for PUT to judge, since a receiver need not support OPTIONS.
 */
async function checkReceiver(upload, request) {
  const { status } = await upload
    .sendRequest({ ...request, method: 'OPTIONS', timeoutMs: CHECK_TIMEOUT_MS })
    .catch(error => {
      throwIfAborted(request.signal);
      throw new UserFacingError(`OPTIONS failed: ${error.message}`, {
        userMessage:
          error.name === 'TimeoutError' ? TIMEOUT_MESSAGE : UNREACHABLE_MESSAGE,
      });
    });
  if (status === UNAUTHORIZED_STATUS) {
    throw createStatusError('OPTIONS', status);
  }
}

async function uploadFile(upload, request) {
  const { status } = await upload.putFile(request).catch(error => {
    throwIfAborted(request.signal);
    throw new UserFacingError(`PUT failed: ${error.message}`, {
      userMessage: INTERRUPTED_MESSAGE,
    });
  });
  if (status < 200 || status >= 300) {
    throw createStatusError('PUT', status);
  }
}

/** Stores `file` in the directory at `address` with an HTTP PUT request. */
export async function sendOverWifi(
  { services: { upload } },
  { file, address, userName, password, onStatus, onProgress, signal },
) {
  const addressError = findTransferAddressError(address);
  if (addressError) {
    // The message omits the value, which may hold a password.
    throw new UserFacingError('address is not a valid transfer address', {
      userMessage: addressError,
    });
  }
  const directoryUrl = buildDirectoryUrl(address);
  const headers = buildAuthorizationHeaders(userName, password);

  onStatus?.('checking');
  await checkReceiver(upload, { url: directoryUrl, headers, signal });

  onStatus?.('sending');
  await uploadFile(upload, {
    url: directoryUrl + encodeURIComponent(file.name),
    path: file.path,
    headers: { ...headers, 'Content-Type': file.mimeType },
    onProgress: ({ sentBytes, totalBytes }) =>
      onProgress?.(totalBytes > 0 ? sentBytes / totalBytes : 0),
    signal,
  });
}
