async function fetchStatus(url, options) {
  // Without credentials a browser shows no sign-in dialog for status 401.
  const response = await fetch(url, { ...options, credentials: 'omit' });
  await response.arrayBuffer();
  return { status: response.status };
}

/** The `upload` service on `fetch`, which reports only the end of a body. */
export function createUpload(disk) {
  return {
    sendRequest({ url, method, headers, timeoutMs, signal }) {
      const signals = [AbortSignal.timeout(timeoutMs), signal].filter(Boolean);
      return fetchStatus(url, {
        method,
        headers,
        signal: AbortSignal.any(signals),
      });
    },

    async putFile({ url, path, headers, onProgress, signal }) {
      const body = disk.readBytes(path);
      onProgress?.({ sentBytes: 0, totalBytes: body.length });
      const response = await fetchStatus(url, {
        method: 'PUT',
        headers,
        body,
        signal,
      });
      onProgress?.({ sentBytes: body.length, totalBytes: body.length });
      return response;
    },
  };
}
