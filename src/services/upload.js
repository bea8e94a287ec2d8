import { stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';

function createNamedError(name, message) {
  return Object.assign(new Error(message), { name });
}

function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createNamedError('AbortError', 'Request was aborted');
  }
}

function startUpload({ url, path, headers, onProgress }) {
  const requestHeaders = {
    'Content-Type': 'application/octet-stream',
    ...headers,
  };
  const job = uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    // Android takes the type from headers; iOS takes it from filetype.
    headers: requestHeaders,
    files: [
      {
        filepath: path,
        filename: path.split('/').at(-1),
        filetype: requestHeaders['Content-Type'],
      },
    ],
    progress({ jobId, totalBytesSent, totalBytesExpectedToSend }) {
      // The library sends each job's progress to every job's listener.
      if (jobId === job.jobId) {
        onProgress?.({
          sentBytes: totalBytesSent,
          totalBytes: totalBytesExpectedToSend,
        });
      }
    },
  });
  return job;
}

async function waitForUploadResponse(job) {
  try {
    const { statusCode } = await job.promise;
    return { status: statusCode };
  } catch (error) {
    // The library rejects a status of 400 or more and attaches the response.
    if (error.result) {
      return { status: error.result.statusCode };
    }
    throw error;
  }
}

/**
 * Both functions resolve to `{ status }` for error statuses too. They reject
 * on a network failure, and with an error named `AbortError` when the optional
 * `signal` aborts.
 */
export const upload = {
  /**
   * Sends a request without a body. Rejects with an error named `TimeoutError`
   * after `timeoutMs`.
   */
  async sendRequest({ url, method, headers, timeoutMs, signal }) {
    throwIfAborted(signal);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      const { status } = await fetch(url, {
        method,
        headers,
        signal: controller.signal,
      });
      return { status };
    } catch (error) {
      throwIfAborted(signal);
      throw controller.signal.aborted
        ? createNamedError('TimeoutError', `No response in ${timeoutMs} ms`)
        : error;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  },

  /**
   * Streams the file at `path` as the body of a PUT request, and calls
   * `onProgress({ sentBytes, totalBytes })` as it is sent.
   */
  async putFile({ url, path, headers, onProgress, signal }) {
    throwIfAborted(signal);
    const job = startUpload({ url, path, headers, onProgress });
    return new Promise((resolve, reject) => {
      // Rejects at once, because Android stops only between two writes.
      function abortUpload() {
        stopUpload(job.jobId);
        reject(createNamedError('AbortError', 'Upload was aborted'));
      }
      signal?.addEventListener('abort', abortUpload);
      waitForUploadResponse(job)
        .finally(() => signal?.removeEventListener('abort', abortUpload))
        .then(resolve, reject);
    });
  },
};
