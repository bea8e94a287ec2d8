// An appliance's details as form text, and back.
import { formatPounds, parseFuseRating, parsePricePence } from './numbers';
import { trimToNull } from './text';

export function formatApplianceDetails({
  description,
  make,
  model,
  serial,
  fuseA,
  pricePence,
  notes,
}) {
  return {
    description: description ?? '',
    make: make ?? '',
    model: model ?? '',
    serial: serial ?? '',
    fuseText: String(fuseA ?? ''),
    priceText: Number.isInteger(pricePence) ? formatPounds(pricePence) : '',
    applianceNotes: notes ?? '',
  };
}

export function parseApplianceDetails(form) {
  return {
    description: form.description.trim(),
    make: trimToNull(form.make),
    model: trimToNull(form.model),
    serial: trimToNull(form.serial),
    fuseA: parseFuseRating(form.fuseText),
    pricePence: parsePricePence(form.priceText),
    notes: trimToNull(form.applianceNotes),
  };
}

export function findFuseError(fuseText) {
  return fuseText.trim() && parseFuseRating(fuseText) === null
    ? 'Enter a rating in amps, such as 13'
    : null;
}

export function findPriceError(priceText) {
  return priceText.trim() && parsePricePence(priceText) === null
    ? 'Enter a price, such as 12.50'
    : null;
}
