import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { DATASET_NAMES, installDataset } from '../sampleData/installDataset';
import { createStandIns } from '../standIns/createStandIns';
import { createViewStandIns } from '../standIns/views/createViewStandIns';
import { clearBrowserStorage, createBrowserHost } from './createBrowserHost';

const DATASET_KEY = 'preview.dataset';

/** Returns the dataset to reset to: the URL's, or the sample on a first visit. */
function getRequestedDataset() {
  const datasetName = new URLSearchParams(location.search).get('dataset');
  if (DATASET_NAMES.includes(datasetName)) {
    return datasetName;
  }
  return localStorage.getItem(DATASET_KEY) ? null : 'sample';
}

export async function startPreview() {
  const datasetName = getRequestedDataset();
  if (datasetName) {
    await clearBrowserStorage();
  }
  const host = await createBrowserHost();
  const { services, simulator } = createStandIns({
    engine: await initSqlJs({ locateFile: () => wasmUrl }),
    uuidSeed: crypto.randomUUID(),
    host,
  });
  if (datasetName) {
    await installDataset(services, datasetName);
    localStorage.setItem(DATASET_KEY, datasetName);
    // A reload must keep the data, so the reset parameter leaves the URL.
    history.replaceState(null, '', '/');
  }
  return {
    services: { ...services, ...createViewStandIns({ simulator, host }) },
    simulator,
  };
}
