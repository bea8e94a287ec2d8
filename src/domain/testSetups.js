// A setup is `{ id, name, sequenceName, testType, steps: [{ kind, limit }] }`.
// `sequenceName` selects an Auto Sequence stored on the tester, and `steps` are
// the readings that it must deliver. A null limit means the appliance's own
// limit, else the default.
import { TEST_TYPES } from './measurementKinds';

const MAX_SEQUENCE_NAME_LENGTH = 60;

/** A default setup is not stored, so its `id` is null. */
export function getDefaultSetup(testType) {
  const { label, kinds } = TEST_TYPES[testType];
  return {
    id: null,
    name: label,
    sequenceName: `Plugmark ${label}`,
    testType,
    steps: kinds.map(kind => ({ kind, limit: null })),
  };
}

/** Returns the message for a name that the tester protocol cannot carry, or null. */
export function findSequenceNameError(sequenceName) {
  const name = sequenceName.trim();
  if (name === '') {
    return 'Enter the sequence’s name as it appears on the tester';
  }
  if (name.length > MAX_SEQUENCE_NAME_LENGTH) {
    return `A sequence name can have at most ${MAX_SEQUENCE_NAME_LENGTH} characters`;
  }
  return /^[ -~]+$/.test(name)
    ? null
    : 'Use only unaccented letters, digits and plain punctuation in a sequence name';
}

/** Returns the message for the first thing that blocks saving, or null. */
export function findSetupError({ name, sequenceName, steps }) {
  if (name.trim() === '') {
    return 'Enter a name for the setup';
  }
  if (steps.length === 0) {
    return 'Add at least one step';
  }
  const hasValidLimit = ({ limit }) =>
    limit === null || (Number.isFinite(limit) && limit > 0);
  return steps.every(hasValidLimit)
    ? findSequenceNameError(sequenceName)
    : 'A limit must be a number above 0';
}
