/** Returns the key under which text is compared without regard to case. */
export function createMatchKey(text) {
  // Lower-casing picks the final or medial sigma by position, so unify them.
  return text.trim().normalize('NFC').toLowerCase().replaceAll('ς', 'σ');
}

export function isSameText(left, right) {
  return createMatchKey(left ?? '') === createMatchKey(right ?? '');
}

export function trimToNull(text) {
  return text?.trim() || null;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatDescription(description) {
  return description || 'No description';
}

export function formatApplianceTitle({ applianceId, description }) {
  return joinParts(applianceId, formatDescription(description));
}
