import seedrandom from 'seedrandom';

/** Returns a `generateUuid` service whose sequence depends only on `seed`. */
export function createUuidGenerator(seed) {
  const random = seedrandom.alea(String(seed));
  const generateHexWord = () =>
    Math.floor(random() * 2 ** 32)
      .toString(16)
      .padStart(8, '0');

  return function generateUuid() {
    const hex =
      generateHexWord() +
      generateHexWord() +
      generateHexWord() +
      generateHexWord();
    return [
      hex.slice(0, 8),
      hex.slice(8, 12),
      `4${hex.slice(13, 16)}`,
      `8${hex.slice(17, 20)}`,
      hex.slice(20),
    ].join('-');
  };
}
