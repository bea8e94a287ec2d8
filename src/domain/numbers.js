const DECIMAL_PATTERN = /^(\d{1,9}([.,]\d{0,9})?|[.,]\d{1,9})$/;
// "1,000" is one to some engineers and a thousand to others.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a non-negative decimal with a point or a comma; null if invalid. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (
    !DECIMAL_PATTERN.test(trimmedText) ||
    AMBIGUOUS_COMMA_PATTERN.test(trimmedText)
  ) {
    return null;
  }
  return Number(trimmedText.replace(',', '.'));
}

/** Parses a fuse rating such as "13" or "13 A"; null if invalid. */
export function parseFuseRating(text) {
  return parseDecimal(text.trim().replace(/a(mps?)?$/i, '')) || null;
}

/** Parses a price such as "£1,250.50" or "4,5" to pence; null if invalid. */
export function parsePricePence(text) {
  const amountText = text
    .trim()
    .replace(/^£\s*/, '')
    .replace(/,(?=\d{3}(\D|$))/g, '');
  return /^\d{1,7}([.,]\d{1,2})?$/.test(amountText)
    ? Math.round(parseDecimal(amountText) * 100)
    : null;
}

export function formatPounds(pricePence) {
  return (pricePence / 100).toFixed(2);
}
