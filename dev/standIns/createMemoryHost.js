import { fromBase64 } from '@exodus/bytes/base64.js';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** The host for Node, which has no canvas, file dialog or print engine. */
export function createMemoryHost() {
  const storedValues = new Map();
  return {
    keyValueStorage: {
      getItem: async key => storedValues.get(key) ?? null,
      async setItem(key, text) {
        storedValues.set(key, text);
      },
    },
    rasterizeSvg: async () => fromBase64(ONE_PIXEL_PNG),
    printToPdf: async html => new Uint8Array(new TextEncoder().encode(html)),
  };
}
