import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REGISTER =
  'Asset Id,Test Date,Pass/Fail\nA1,2022-07-01,Fail\nA2,2022-07-01,\n';

let directory;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'plugmark-register-'));
});

afterAll(() => rmSync(directory, { recursive: true }));

function runImport(text, timeZone = 'Europe/London') {
  const filePath = path.join(directory, 'register.csv');
  writeFileSync(filePath, text);
  return spawnSync(
    'npm',
    ['run', '--silent', 'import-register', '--', filePath],
    {
      encoding: 'utf8',
      env: { ...process.env, TZ: timeZone },
    },
  );
}

test.each(['Europe/London', 'America/New_York'])(
  'exports the imported calendar day in %s',
  timeZone => {
    expect(runImport(REGISTER, timeZone).stdout).toContain(
      ',A1,,2022-07-01 00:00:00,Fail,',
    );
  },
);

test('prints the same CSV for the same input', () => {
  expect(runImport(REGISTER)).toMatchObject({
    status: 0,
    stdout: runImport(REGISTER).stdout,
  });
});

test('prints skipped rows to stderr', () => {
  expect(runImport(REGISTER).stderr).toContain(
    'Skipped line 3: The test has no Pass or Fail',
  );
});

test("exits with the user's message for a refused file", () => {
  expect(runImport('')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('This file is empty.'),
  });
});
