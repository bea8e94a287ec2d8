import { nativeFileSystem } from './support/nativeFileSystem';
import { upload } from '../../src/services/upload';

const url = 'http://receiver.invalid/tests.csv';

describe('putFile', () => {
  const path = '/app/cache/tests.csv';

  function getUploadOptions() {
    return nativeFileSystem.uploadFiles.mock.lastCall[0];
  }

  beforeEach(() => {
    jest.clearAllMocks();
    nativeFileSystem.uploadFiles.mockResolvedValue({ statusCode: 201 });
    nativeFileSystem.onUploadProgress.mockReturnValue({ remove() {} });
  });

  test('sends the file as the raw body of a PUT', async () => {
    await upload.putFile({
      url,
      path,
      headers: { Authorization: 'Basic YTpi' },
    });

    expect(getUploadOptions()).toMatchObject({
      toUrl: url,
      method: 'PUT',
      binaryStreamOnly: true,
      headers: { Authorization: 'Basic YTpi' },
      files: [{ filepath: path, filename: 'tests.csv' }],
    });
  });

  test('repeats the Content-Type header as filetype for iOS', async () => {
    await upload.putFile({
      url,
      path,
      headers: { 'Content-Type': 'text/csv' },
    });

    expect(getUploadOptions().files[0].filetype).toBe('text/csv');
  });

  test.each([201, 401, 507, 520])('resolves status %i', async statusCode => {
    nativeFileSystem.uploadFiles.mockResolvedValue({ statusCode });

    expect(await upload.putFile({ url, path })).toEqual({ status: statusCode });
  });

  test('rejects on a network failure', async () => {
    nativeFileSystem.uploadFiles.mockRejectedValue(new Error('ECONNREFUSED'));

    await expect(upload.putFile({ url, path })).rejects.toThrow('ECONNREFUSED');
  });

  test('reports the progress of its own job only', async () => {
    const onProgress = jest.fn();
    const responsePromise = upload.putFile({ url, path, onProgress });
    const [emitProgress] = nativeFileSystem.onUploadProgress.mock.lastCall;
    const { jobId } = getUploadOptions();

    emitProgress({ jobId, totalBytesSent: 5, totalBytesExpectedToSend: 9 });
    emitProgress({ jobId: jobId + 1, totalBytesSent: 1 });
    await responsePromise;

    expect(onProgress.mock.calls).toEqual([[{ sentBytes: 5, totalBytes: 9 }]]);
  });

  test('stops a stalled job when the signal aborts', async () => {
    nativeFileSystem.uploadFiles.mockReturnValue(new Promise(() => {}));
    const controller = new AbortController();
    const responsePromise = upload.putFile({
      url,
      path,
      signal: controller.signal,
    });

    controller.abort();

    await expect(responsePromise).rejects.toMatchObject({ name: 'AbortError' });
    expect(nativeFileSystem.stopUpload).toHaveBeenCalledWith(
      getUploadOptions().jobId,
    );
  });

  test('starts no job when the signal has already aborted', async () => {
    await expect(
      upload.putFile({ url, path, signal: AbortSignal.abort() }),
    ).rejects.toThrow();

    expect(nativeFileSystem.uploadFiles).not.toHaveBeenCalled();
  });
});

describe('sendRequest', () => {
  const request = { url, method: 'OPTIONS', timeoutMs: 5000 };

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(global, 'fetch').mockImplementation(
      (requestUrl, { signal }) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('Aborted')));
        }),
    );
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  test('resolves an error status', async () => {
    fetch.mockResolvedValue({ status: 401, ok: false });

    expect(await upload.sendRequest(request)).toEqual({ status: 401 });
  });

  test('rejects on a network failure', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    await expect(upload.sendRequest(request)).rejects.toThrow(
      'Network request failed',
    );
  });

  test('rejects with TimeoutError after timeoutMs', async () => {
    const responsePromise = upload.sendRequest(request);

    jest.advanceTimersByTime(request.timeoutMs);

    await expect(responsePromise).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  test('rejects with AbortError when the signal aborts', async () => {
    const controller = new AbortController();
    const responsePromise = upload.sendRequest({
      ...request,
      signal: controller.signal,
    });

    controller.abort();

    await expect(responsePromise).rejects.toMatchObject({ name: 'AbortError' });
  });
});
