// The 50 × 25 mm label. Constants are in dots at 203 dpi, and `scale` converts
// them to the printer's dots. Barcode modules are always whole printer dots.
import { layOutBars } from './linearBarcodes';
import { measureQrCode, QR_ERROR_CORRECTION } from './qrCode';
import {
  createBusinessLines,
  createDateLines,
  createHeadingLines,
  createIdLines,
  measureStackHeight,
  stackLines,
} from './textLines';

export const LABEL_FORMATS = [
  { value: 'QR', label: 'QR code' },
  { value: 'Code39', label: 'Code 39' },
  { value: 'Code128', label: 'Code 128' },
];

const BASE_DPI = 203;
const WIDTH = 400;
const HEIGHT = 200;
// Also a linear barcode's quiet zone of ten modules.
const MARGIN = 20;
const VERTICAL_MARGIN = 18;

const QR_COLUMN_WIDTH = 178;
const QR_QUIET_ZONE_MODULES = 4;

const LINEAR_MODULE_WIDTH = 2;
const LINEAR_DATE_COLUMN_X = 208;
const LINEAR_GAP = 10;

/** Text on the left, and the QR code centred in a column on the right. */
function layOutQrLabel(payload, scale) {
  const textWidth = WIDTH - QR_COLUMN_WIDTH - MARGIN;
  const lines = [
    ...createHeadingLines(payload, textWidth),
    ...createIdLines(payload, textWidth),
    ...createDateLines(payload, textWidth),
    ...createBusinessLines(payload, textWidth),
  ];
  const { moduleCount } = measureQrCode(payload.applianceId);
  const moduleWidth = Math.floor(
    (QR_COLUMN_WIDTH * scale) / (moduleCount + 2 * QR_QUIET_ZONE_MODULES),
  );
  const size = moduleCount * moduleWidth;
  return {
    texts: stackLines(lines, {
      x: MARGIN,
      top: (HEIGHT - measureStackHeight(lines)) / 2,
    }),
    barcode: {
      format: 'QR',
      value: payload.applianceId,
      x: Math.round((WIDTH - QR_COLUMN_WIDTH / 2) * scale - size / 2),
      y: Math.round((HEIGHT * scale - size) / 2),
      size,
      moduleWidth,
      errorCorrection: QR_ERROR_CORRECTION,
    },
  };
}

/** Outcome and dates above the bars, the ID below. Null if the ID is unsuitable. */
function layOutLinearLabel(format, payload, scale) {
  const symbol = {
    format,
    value: payload.applianceId,
    x: Math.round(MARGIN * scale),
    moduleWidth: Math.round(LINEAR_MODULE_WIDTH * scale),
  };
  const barLayout = layOutBars(symbol);
  if (!barLayout || barLayout.width + 2 * symbol.x > WIDTH * scale) {
    return null;
  }
  const headerTexts = [
    ...stackLines(
      createHeadingLines(payload, LINEAR_DATE_COLUMN_X - LINEAR_GAP - MARGIN),
      { x: MARGIN, top: VERTICAL_MARGIN },
    ),
    ...stackLines(
      createDateLines(payload, WIDTH - MARGIN - LINEAR_DATE_COLUMN_X),
      { x: LINEAR_DATE_COLUMN_X, top: VERTICAL_MARGIN },
    ),
  ];
  const footerLines = [
    ...createIdLines(payload, WIDTH - 2 * MARGIN),
    ...createBusinessLines(payload, WIDTH - 2 * MARGIN),
  ];
  const footerTop = HEIGHT - VERTICAL_MARGIN - measureStackHeight(footerLines);
  const barTop = Math.max(...headerTexts.map(({ y }) => y)) + LINEAR_GAP;
  return {
    texts: [
      ...headerTexts,
      ...stackLines(footerLines, { x: MARGIN, top: footerTop }),
    ],
    barcode: {
      ...symbol,
      ...barLayout,
      y: Math.round(barTop * scale),
      height: Math.round((footerTop - LINEAR_GAP - barTop) * scale),
    },
  };
}

/**
 * Lays out a label for both the preview and the printer, in dots at
 * `payload.dpi`. A text's `y` is its baseline. `isFallback` is true when the ID
 * is drawn as a QR code because `labelFormat` cannot carry or fit it.
 */
export function layOutLabel(labelFormat, payload) {
  const scale = payload.dpi / BASE_DPI;
  const linearLayout =
    labelFormat === 'QR'
      ? null
      : layOutLinearLabel(labelFormat, payload, scale);
  const { texts, barcode } = linearLayout ?? layOutQrLabel(payload, scale);
  return {
    width: Math.floor(WIDTH * scale),
    height: Math.floor(HEIGHT * scale),
    texts: texts.map(text => ({
      ...text,
      x: Math.round(text.x * scale),
      y: Math.round(text.y * scale),
      fontSize: Math.floor(text.fontSize * scale),
    })),
    barcode,
    isFallback: barcode.format !== labelFormat,
  };
}
