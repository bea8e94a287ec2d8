// An arrow is `{ x1, y1, x2, y2, colour }` and points at (x2, y2). Coordinates
// are fractions of the image, so an arrow keeps its position at any size.

const HEAD_ANGLE_RADIANS = Math.PI / 6;
const HEAD_LENGTH_IN_STROKES = 4.5;
const STROKE_FRACTION = 0.012;
const MIN_ARROW_PIXELS = 12;

const clampFraction = value => Math.min(1, Math.max(0, value));

/** Converts a drag, in pixels of `size`, to an arrow; null if it is too short. */
export function createArrow({ start, end, size, colour }) {
  if (Math.hypot(end.x - start.x, end.y - start.y) < MIN_ARROW_PIXELS) {
    return null;
  }
  return {
    x1: clampFraction(start.x / size.width),
    y1: clampFraction(start.y / size.height),
    x2: clampFraction(end.x / size.width),
    y2: clampFraction(end.y / size.height),
    colour,
  };
}

export function getArrowStrokeWidth({ width, height }) {
  return Math.max(width, height) * STROKE_FRACTION;
}

/** Returns SVG path data for `arrow` on an image of `size`. */
export function buildArrowPath(arrow, size) {
  const tail = { x: arrow.x1 * size.width, y: arrow.y1 * size.height };
  const tip = { x: arrow.x2 * size.width, y: arrow.y2 * size.height };
  const angle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const headLength = getArrowStrokeWidth(size) * HEAD_LENGTH_IN_STROKES;
  const [left, right] = [-HEAD_ANGLE_RADIANS, HEAD_ANGLE_RADIANS].map(
    offset => ({
      x: tip.x - headLength * Math.cos(angle + offset),
      y: tip.y - headLength * Math.sin(angle + offset),
    }),
  );
  const formatLine = (...points) =>
    `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return formatLine(tail, tip) + formatLine(left, tip, right);
}

/** Scales `image` to the largest size that fits in `bounds`. */
export function fitImageSize(image, bounds) {
  const scale = Math.min(
    bounds.width / image.width,
    bounds.height / image.height,
  );
  return { width: image.width * scale, height: image.height * scale };
}
