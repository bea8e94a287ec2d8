// A tour visits screens and states, calling `capture(name)` at each. The
// screenshot script and the accessibility test both run every tour.
export * from './deviceTours';
export * from './jobTours';
export * from './recordTours';
export * from './settingsTours';
export * from './testingTours';
export * from './transferTours';
