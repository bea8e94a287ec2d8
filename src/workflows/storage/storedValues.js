// JSON values in key-value storage: 'settings' and 'testDrafts'.

export async function readStoredValue({ keyValueStorage }, key) {
  return JSON.parse(await keyValueStorage.getItem(`plugmark.${key}`));
}

export function writeStoredValue({ keyValueStorage }, key, value) {
  return keyValueStorage.setItem(`plugmark.${key}`, JSON.stringify(value));
}
