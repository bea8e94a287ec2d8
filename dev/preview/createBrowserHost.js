import { clear, del, entries, set } from 'idb-keyval';

// Exporting a large database takes long enough to freeze the page, which a
// phone's SQLite never does, so that export waits for a pause between writes.
const LARGE_FILE_BYTES = 10 * 1024 * 1024;
const DEFERRED_FLUSH_DELAY_MS = 2000;

function createFlushScheduler(isLargeDatabase) {
  let timeoutId;
  return async function scheduleFlush(flush) {
    clearTimeout(timeoutId);
    if (isLargeDatabase()) {
      timeoutId = setTimeout(flush, DEFERRED_FLUSH_DELAY_MS);
    } else {
      await flush();
    }
  };
}

export function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        mimeType: file.type,
        bytes: new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

function downloadFile(name, bytes) {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.click();
}

function openFile(mimeType, bytes) {
  window.open(URL.createObjectURL(new Blob([bytes], { type: mimeType })));
}

async function rasterizeSvg({ markup, width, height, mimeType }) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup}</svg>`,
  )}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({ type: mimeType });
  return new Uint8Array(await blob.arrayBuffer());
}

async function printToPdf(html) {
  const response = await fetch('/print-to-pdf', { method: 'PUT', body: html });
  if (!response.ok) {
    throw new Error(
      `/print-to-pdf returned ${response.status}: ${await response.text()}`,
    );
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Files are stored as blobs, which IndexedDB accepts at any size. */
async function readStoredFiles() {
  const readEntry = async ([path, blob]) => [
    path,
    new Uint8Array(await blob.arrayBuffer()),
  ];
  return Promise.all((await entries()).map(readEntry));
}

export async function clearBrowserStorage() {
  localStorage.clear();
  await clear();
}

/** The host for the preview: files persist in IndexedDB, settings in localStorage. */
export async function createBrowserHost() {
  const initialFiles = await readStoredFiles();
  let hasLargeFile = initialFiles.some(
    ([, bytes]) => bytes.length > LARGE_FILE_BYTES,
  );

  async function persistFile(path, bytes) {
    if (!path.startsWith('/cache/')) {
      hasLargeFile ||= bytes?.length > LARGE_FILE_BYTES;
      await (bytes ? set(path, new Blob([bytes])) : del(path));
    }
  }

  return {
    initialFiles,
    onFileChange: persistFile,
    onCommit: createFlushScheduler(() => hasLargeFile),
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, text) => localStorage.setItem(key, text),
    },
    chooseFile,
    downloadFile,
    openFile,
    rasterizeSvg,
    printToPdf,
  };
}
