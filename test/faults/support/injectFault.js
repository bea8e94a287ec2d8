const FILE_SYSTEM_METHODS = [
  'exists',
  'makeDirectory',
  'listDirectory',
  'getFileSize',
  'readText',
  'readBase64',
  'writeText',
  'appendText',
  'writeBase64',
  'copyFile',
  'moveFile',
  'deletePath',
];

/** The index of the destination argument of each write that is not atomic. */
const DESTINATION_INDEXES = {
  writeText: 0,
  writeBase64: 0,
  copyFile: 1,
  zipDirectory: 1,
};

/**
 * Returns `services` whose database or file operation number `faultIndex`
 * rejects, and a log of the operations. A failed write leaves half a file. With
 * `isFatal` no later operation has any effect, as if the process had ended.
 */
export function injectFault(
  { services, simulator: { disk } },
  { faultIndex, isFatal },
) {
  const operations = [];

  async function performPartially(name, args, perform) {
    // The sqlite adapter treats a connection as closed even if closing fails.
    if (name === 'close') {
      await perform();
    } else if (name in DESTINATION_INDEXES) {
      await perform();
      const path = args[DESTINATION_INDEXES[name]];
      const bytes = disk.readBytes(path);
      disk.putBytes(path, bytes.slice(0, bytes.length / 2));
    }
  }

  async function runOperation(name, args, perform) {
    const index = operations.length;
    operations.push(
      `${name} ${String(args[0] ?? '')
        .trim()
        .slice(0, 60)}`,
    );
    if (index === faultIndex) {
      await performPartially(name, args, perform);
    }
    if (index === faultIndex || (isFatal && index > faultIndex)) {
      throw new Error(`Injected fault at operation ${index}`);
    }
    return perform();
  }

  function interceptMethods(service, names = Object.keys(service)) {
    const methods = names.map(name => [
      name,
      (...args) => runOperation(name, args, () => service[name](...args)),
    ]);
    return { ...service, ...Object.fromEntries(methods) };
  }

  const sqlite = interceptMethods(services.sqlite, ['openDatabase']);
  return {
    operations,
    services: {
      ...services,
      archive: interceptMethods(services.archive),
      pdf: interceptMethods(services.pdf),
      fileSystem: interceptMethods(services.fileSystem, FILE_SYSTEM_METHODS),
      sqlite: {
        ...sqlite,
        openDatabase: async fileName =>
          interceptMethods(await sqlite.openDatabase(fileName)),
      },
    },
  };
}
