export const BASE_EARTH_LIMIT_OHMS = 0.1;
export const CABLE_AREAS_MM2 = [0.5, 0.75, 1, 1.25, 1.5, 2.5, 4, 6];
export const MIN_CABLE_LENGTH_METRES = 0.1;
export const MAX_CABLE_LENGTH_METRES = 100;

const COPPER_RESISTIVITY = 0.0172;
const RCD_THRESHOLD_METRES_BY_AREA = { 1.25: 12, 1.5: 15, 2.5: 25 };

export function isValidCableLength(lengthMetres) {
  return (
    lengthMetres >= MIN_CABLE_LENGTH_METRES &&
    lengthMetres <= MAX_CABLE_LENGTH_METRES
  );
}

/** Rounds once, half up, so that the two returned figures differ by 0.10. */
export function calculateCableResistance({ lengthMetres, areaMm2 }) {
  if (!isValidCableLength(lengthMetres)) {
    throw new RangeError(
      `lengthMetres must be between ${MIN_CABLE_LENGTH_METRES} and ${MAX_CABLE_LENGTH_METRES}, received ${lengthMetres}`,
    );
  }
  if (!CABLE_AREAS_MM2.includes(areaMm2)) {
    throw new RangeError(
      `areaMm2 must be one of ${CABLE_AREAS_MM2.join(
        ', ',
      )}, received ${areaMm2}`,
    );
  }
  const exactCentiohms = (100 * COPPER_RESISTIVITY * lengthMetres) / areaMm2;
  // toFixed removes the binary error that would round an exact half down.
  const centiohms = Math.round(Number(exactCentiohms.toFixed(8)));
  return {
    resistanceOhms: centiohms / 100,
    earthLimitOhms: (centiohms + 100 * BASE_EARTH_LIMIT_OHMS) / 100,
  };
}

/** Whether an extension lead of this size should have a 30 mA RCD. */
export function isRcdRecommended({ lengthMetres, areaMm2 }) {
  return lengthMetres > (RCD_THRESHOLD_METRES_BY_AREA[areaMm2] ?? Infinity);
}

export function formatCable({ lengthMetres, areaMm2 }) {
  return `${lengthMetres} m of ${areaMm2} mm²`;
}
