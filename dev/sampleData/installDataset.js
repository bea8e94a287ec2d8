import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createRuntime } from '../../src/workflows/createRuntime';
import { writeStoredValue } from '../../src/workflows/storage/storedValues';
import { generateBusiness } from './generateBusiness';

const DATASETS = {
  empty: null,
  sample: { testCount: 1180, yearCount: 3, appliancesPerSite: 50, seed: 3 },
  large: { testCount: 20000, yearCount: 5, appliancesPerSite: 150, seed: 3 },
};

export const DATASET_NAMES = Object.keys(DATASETS);

/** Writes a dataset to empty storage, before the app starts. */
export async function installDataset(services, datasetName) {
  if (DATASETS[datasetName]) {
    const runtime = createRuntime(services);
    await migrateDatabase(runtime.database, services);
    const settings = await generateBusiness(runtime, DATASETS[datasetName]);
    await runtime.database.close();
    await writeStoredValue(services, 'settings', settings);
  }
}
