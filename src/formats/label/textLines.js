// A line is `{ text, fontSize, isBold, gapBefore }`, in dots at 203 dpi. Its
// height is that of a capital, and `gapBefore` is from the previous baseline.
import { splitIntoChunks } from '../../domain/collections';
import { formatDate } from '../../domain/dates';

const HEADINGS = {
  pass: ['PASSED'],
  visualOnly: ['PASSED', '(VISUAL ONLY)'],
  fail: ['FAILED', 'DO NOT USE'],
  sample: ['SAMPLE', 'NOT A RESULT'],
};
const HEADING_FONT_SIZES = [42, 23];
// For an ID on one, two and three lines.
const ID_FONT_SIZES = [27, 18, 14];
const DATE_FONT_SIZE = 19;
const BUSINESS_FONT_SIZE = 16;
const MIN_BUSINESS_FONT_SIZE = 12;
const CAPITAL_HEIGHT_EM = 0.75;

// Upper bounds over Inter Bold, Inter Regular and ZPL font 0.
const CHARACTER_WIDTHS_EM = [
  [/[ ijlI]/, 0.3],
  [/[.,:;'!/()frt]/, 0.48],
  [/[a-eghknopqsuvxyzEFJL]/, 0.64],
  [/[0-9BPRSTZ&#$?_|]/, 0.69],
  [/[ACDGHKNOQUVXY]/, 0.79],
  [/[-+mwM]/, 0.95],
];
const MAX_CHARACTER_WIDTH_EM = 1.1;

function getCharacterWidthEm(character) {
  const entry = CHARACTER_WIDTHS_EM.find(([pattern]) =>
    pattern.test(character),
  );
  return entry?.[1] ?? MAX_CHARACTER_WIDTH_EM;
}

function getLargestFontSize(text, maxWidth) {
  const widthEm = [...text].reduce(
    (sum, character) => sum + getCharacterWidthEm(character),
    0,
  );
  return Math.floor(maxWidth / widthEm);
}

function fitFontSize(texts, maxFontSize, maxWidth) {
  return Math.min(
    maxFontSize,
    ...texts.map(text => getLargestFontSize(text, maxWidth)),
  );
}

export function createHeadingLines({ status }, maxWidth) {
  return HEADINGS[status].map((text, index) => ({
    text,
    fontSize: fitFontSize([text], HEADING_FONT_SIZES[index], maxWidth),
    isBold: true,
    gapBefore: 7,
  }));
}

/** Uses the line count that allows the largest text. The ID is never shortened. */
export function createIdLines({ applianceId }, maxWidth) {
  const characters = [...applianceId];
  const candidates = ID_FONT_SIZES.map((maxFontSize, index) => {
    const lineLength = Math.ceil(characters.length / (index + 1));
    const texts = splitIntoChunks(characters, lineLength).map(chunk =>
      chunk.join(''),
    );
    return { texts, fontSize: fitFontSize(texts, maxFontSize, maxWidth) };
  });
  const fontSize = Math.max(...candidates.map(candidate => candidate.fontSize));
  return candidates
    .find(candidate => candidate.fontSize === fontSize)
    .texts.map((text, index) => ({
      text,
      fontSize,
      isBold: true,
      gapBefore: index === 0 ? 11 : 5,
    }));
}

export function createDateLines({ testedAt, dueDate }, maxWidth) {
  const texts = [
    `Tested ${formatDate(testedAt)}`,
    dueDate && `Retest ${formatDate(dueDate)}`,
  ].filter(Boolean);
  return texts.map((text, index) => ({
    text,
    fontSize: fitFontSize(texts, DATE_FONT_SIZE, maxWidth),
    isBold: false,
    gapBefore: index === 0 ? 12 : 8,
  }));
}

/** A name that does not fit at the smallest size ends in an ellipsis. */
export function createBusinessLines({ businessName }, maxWidth) {
  if (!businessName) {
    return [];
  }
  let text = businessName.replace(/\s+/g, ' ');
  const characters = [...text];
  while (getLargestFontSize(text, maxWidth) < MIN_BUSINESS_FONT_SIZE) {
    characters.pop();
    text = `${characters.join('').trimEnd()}...`;
  }
  const fontSize = fitFontSize([text], BUSINESS_FONT_SIZE, maxWidth);
  return [{ text, fontSize, isBold: false, gapBefore: 9 }];
}

/** Positions lines downwards from `top`. Each `y` is a baseline. */
export function stackLines(lines, { x, top }) {
  let y = top;
  return lines.map(({ gapBefore, ...line }, index) => {
    y += (index === 0 ? 0 : gapBefore) + line.fontSize * CAPITAL_HEIGHT_EM;
    return { ...line, x, y };
  });
}

export function measureStackHeight(lines) {
  return stackLines(lines, { x: 0, top: 0 }).at(-1).y;
}
