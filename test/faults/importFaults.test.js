import {
  findImportToUndo,
  undoImport,
} from '../../src/workflows/register/commitImport';
import {
  describeFaultSweep,
  readCheckedRecords,
} from './support/describeFaultSweep';
import { importRows } from './support/userActions';

const ROWS = [
  ['AB0001', '2026-03-10T12:00:00Z', '0.5', 'Fail'],
  ['AB0002', '2026-03-10T12:05:00Z', '>19.99', 'Pass'],
];
const EARLIER_ROWS = [['AB0003', '2026-03-09T12:00:00Z', '>19.99', 'Pass']];

async function readState(runtime) {
  return {
    records: await readCheckedRecords(runtime),
    undoableImport: await findImportToUndo(runtime),
  };
}

describeFaultSweep('importing after an import that can still be undone', {
  async prepareInput(phone) {
    await importRows(phone, phone.site.id, EARLIER_ROWS);
    return phone.site.id;
  },
  runWorkflow: (runtime, siteId) => importRows(runtime, siteId, ROWS),
  readState,
});

describeFaultSweep('undoing an import', {
  prepareInput: phone => importRows(phone, phone.site.id, ROWS),
  runWorkflow: undoImport,
  readState,
});
