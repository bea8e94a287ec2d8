const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

// Not exported, so that only the `html` tag can mark text as markup.
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except its own results. Arrays are
 * concatenated, and null, undefined and false produce nothing.
 */
export function html(strings, ...values) {
  return new Markup(
    strings.map((text, index) => text + serializeValue(values[index])).join(''),
  );
}
