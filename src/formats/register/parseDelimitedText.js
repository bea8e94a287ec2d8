import Papa from 'papaparse';
import {
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  isBlankRow,
} from './buildRegister';

const DELIMITERS = [',', ';', '\t'];
// In characters. The long chunk bounds a record that spans several lines.
const CHUNK_LENGTH = 4096;
const LONG_CHUNK_LENGTH = 65536;
// Papa's own newline detection takes quadratic time on Hermes.
const NEWLINE = '\n';

/** Chooses by header, since title rows and decimal commas mislead a count. */
function detectDelimiter(chunk) {
  const scores = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse(chunk, {
      delimiter,
      newline: NEWLINE,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return findHeaderRow(data.map(cells => ({ cells }))).score;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function joinChunk(lines, startIndex, minLength) {
  let endIndex = startIndex;
  let chunkLength = 0;
  while (chunkLength < minLength && endIndex < lines.length) {
    chunkLength += lines[endIndex].length + NEWLINE.length;
    endIndex += 1;
  }
  return lines.slice(startIndex, endIndex).join(NEWLINE);
}

/** Returns the records that precede the first quoting error in `chunk`. */
function parseLeadingRecords(chunk, delimiter) {
  const records = [];
  Papa.parse(chunk, {
    delimiter,
    newline: NEWLINE,
    step({ data, errors }, parser) {
      if (errors.length > 0) {
        parser.abort();
      } else {
        records.push(data);
      }
    },
  });
  return records;
}

/**
 * Yields `{ rows, unreadableRows, fraction }` for each chunk of `text`. A stray
 * quotation mark costs its own line: parsing starts again on the next one.
 */
export function* parseDelimitedText(text) {
  const lines = text.split(/\r\n|\r|\n/);
  const delimiter = detectDelimiter(joinChunk(lines, 0, LONG_CHUNK_LENGTH));
  let lineIndex = 0;
  const parseChunk = minLength =>
    parseLeadingRecords(joinChunk(lines, lineIndex, minLength), delimiter);
  while (lineIndex < lines.length) {
    let records = parseChunk(CHUNK_LENGTH);
    if (records.length === 0) {
      records = parseChunk(LONG_CHUNK_LENGTH);
    }
    const rows = [];
    const unreadableRows = [];
    for (const cells of records) {
      if (!isBlankRow(cells)) {
        rows.push({ lineNumber: lineIndex + 1, cells });
      }
      lineIndex += lines[lineIndex].includes('"')
        ? cells.join('').split(NEWLINE).length
        : 1;
    }
    if (records.length === 0) {
      if (lines[lineIndex].trim() !== '') {
        unreadableRows.push({
          lineNumber: lineIndex + 1,
          reason: 'A quotation mark is missing or out of place',
        });
      }
      lineIndex += 1;
    }
    yield { rows, unreadableRows, fraction: lineIndex / lines.length };
  }
}
