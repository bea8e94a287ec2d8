import legacyEngine from 'sql.js-legacy';
import { createHeadlessRuntime } from '../../dev/standIns/createHeadlessRuntime';

export const PLATFORMS = ['android', 'ios'];

/** A runtime on the oldest phone's SQL dialect and `platform`'s binding rules. */
export function createLegacyRuntime(platform) {
  return createHeadlessRuntime({ engine: legacyEngine, platform });
}
