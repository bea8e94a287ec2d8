export const CUSTOMERS = [
  {
    name: 'Riverside Design Ltd',
    contact: 'Facilities desk',
    siteNames: ['Riverside Office', 'Print Studio'],
  },
  {
    name: 'Oakfield Primary School',
    contact: 'School office',
    siteNames: ['Main Building'],
  },
  {
    name: 'Harbour View Hotel',
    contact: 'Duty manager',
    siteNames: ['Hotel', 'Conference Annexe'],
  },
  {
    name: 'Northgate Joinery',
    contact: 'Workshop manager',
    siteNames: ['Mill Lane Workshop'],
  },
];

export const TOWNS = [
  'Leeds',
  'York',
  'Hull',
  'Derby',
  'Bath',
  'Ripon',
  'Selby',
];
export const STREETS = [
  'Wharf Road',
  'Station Road',
  'Mill Lane',
  'Quay Street',
];
export const MAKES = [
  'Northfield',
  'Voltara',
  'Brightline',
  'Kestrel',
  'Ardent',
];

export const LOCATION_NAMES = [
  'Reception',
  'Meeting room',
  'Workshop',
  'First floor kitchen',
  'Open plan office',
  'Store room',
];

// A repeated entry is proportionally more common.
export const DESCRIPTIONS = [
  'IEC lead',
  'IEC lead',
  'IEC lead',
  'Monitor',
  'Monitor',
  'Monitor',
  'Kettle',
  'Kettle',
  'Kettle',
  'Extension lead',
  'Extension lead',
  'Laptop charger',
  'Laptop charger',
  'Desktop PC',
  'Desk lamp',
  'Desk fan',
  'Microwave',
  'Toaster',
  'Fridge',
  'Printer',
  'Plug-in RCD',
];

export const FAILURES = [
  {
    kind: 'insulation',
    result: '0.42',
    repairCodes: ['X'],
    repairInfo: 'Moisture inside the casing',
  },
  {
    kind: 'earthBond',
    result: '0.87',
    repairCodes: ['R'],
    repairInfo: 'Loose earth terminal',
  },
  { kind: null, repairCodes: ['X'], repairInfo: 'Flex cut near the plug' },
];
