import {
  buildArrowPath,
  createArrow,
  fitImageSize,
} from '../../src/domain/arrows';

const DRAG = {
  start: { x: 100, y: 150 },
  end: { x: 200, y: 75 },
  size: { width: 400, height: 300 },
  colour: '#ff0000',
};

test('an arrow is stored as fractions of the image', () => {
  expect(createArrow(DRAG)).toEqual({
    x1: 0.25,
    y1: 0.5,
    x2: 0.5,
    y2: 0.25,
    colour: '#ff0000',
  });
});

test('a drag beyond the image ends at its edge', () => {
  expect(createArrow({ ...DRAG, end: { x: 500, y: -20 } })).toMatchObject({
    x2: 1,
    y2: 0,
  });
});

test('a tap draws no arrow', () => {
  expect(createArrow({ ...DRAG, end: { x: 102, y: 151 } })).toBeNull();
});

test('an arrow keeps its position at another size', () => {
  expect(
    buildArrowPath(createArrow(DRAG), { width: 80, height: 60 }),
  ).toContain('M20.0 30.0L40.0 15.0');
});

test('a portrait image fits landscape bounds without distortion', () => {
  expect(fitImageSize({ width: 600, height: 1200 }, DRAG.size)).toEqual({
    width: 150,
    height: 300,
  });
});
