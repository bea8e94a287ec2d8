import { deleteRow, replaceRows } from './statements';

export async function listTestSetups(executor) {
  const rows = await executor.execute(
    'SELECT * FROM customTestSetup ORDER BY name COLLATE NOCASE',
  );
  return rows.map(row => ({ ...row, steps: JSON.parse(row.steps) }));
}

export function replaceTestSetup(executor, setup) {
  return replaceRows(executor, 'customTestSetup', [
    { ...setup, steps: JSON.stringify(setup.steps) },
  ]);
}

export function deleteTestSetupRow(executor, setupId) {
  return deleteRow(executor, 'customTestSetup', setupId);
}
