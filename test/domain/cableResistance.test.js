import {
  CABLE_AREAS_MM2,
  calculateCableResistance,
  isRcdRecommended,
} from '../../src/domain/cableResistance';

test.each([
  [1.5, 10, 0.11, 0.21],
  [1, 12.5, 0.22, 0.32],
  [1, 37.5, 0.65, 0.75],
  [6, 0.1, 0, 0.1],
  [0.5, 100, 3.44, 3.54],
])(
  '%p mm² at %p m gives %p Ω and a limit of %p Ω',
  (areaMm2, lengthMetres, resistanceOhms, earthLimitOhms) => {
    expect(calculateCableResistance({ areaMm2, lengthMetres })).toEqual({
      resistanceOhms,
      earthLimitOhms,
    });
  },
);

test('eight cable areas are offered in order', () => {
  expect(CABLE_AREAS_MM2).toEqual([0.5, 0.75, 1, 1.25, 1.5, 2.5, 4, 6]);
});

test.each(CABLE_AREAS_MM2)(
  'every decimetre of %p mm² rounds as integer arithmetic does',
  areaMm2 => {
    const lengths = Array.from({ length: 1000 }, (_, index) => index + 1);
    const divisor = areaMm2 * 1000;
    expect(
      lengths.map(
        decimetres =>
          calculateCableResistance({ areaMm2, lengthMetres: decimetres / 10 })
            .earthLimitOhms,
      ),
    ).toEqual(
      lengths.map(
        decimetres =>
          (Math.floor((172 * decimetres + divisor / 2) / divisor) + 10) / 100,
      ),
    );
  },
);

test.each([
  [1.5, 0.09],
  [1.5, 100.1],
  [1.5, NaN],
  [2, 10],
])('%p mm² at %p m is out of range', (areaMm2, lengthMetres) => {
  expect(() => calculateCableResistance({ areaMm2, lengthMetres })).toThrow(
    RangeError,
  );
});

test.each([
  [1.25, 12],
  [1.5, 15],
  [2.5, 25],
])('a %p mm² lead needs an RCD only above %p m', (areaMm2, lengthMetres) => {
  expect(isRcdRecommended({ areaMm2, lengthMetres })).toBe(false);
  expect(isRcdRecommended({ areaMm2, lengthMetres: lengthMetres + 0.1 })).toBe(
    true,
  );
});
