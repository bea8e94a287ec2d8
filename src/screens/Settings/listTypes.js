export const LIST_TYPES = {
  description: {
    title: 'Descriptions',
    valueLabel: 'Description',
    purpose: 'Offered when you describe an appliance.',
  },
  site: {
    title: 'Sites',
    valueLabel: 'Site name',
    purpose: 'Suggested when you name a site.',
  },
  location: {
    title: 'Locations',
    valueLabel: 'Location name',
    purpose: 'Suggested when you name a room.',
  },
  fuse: {
    title: 'Fuse ratings',
    valueLabel: 'Rating (A)',
    purpose: 'Offered for an appliance’s fuse.',
  },
  repairCode: {
    title: 'Repair codes',
    valueLabel: 'Code',
    isCode: true,
    purpose: 'Exported as typed, so match your desktop package.',
  },
  chargeCode: {
    title: 'Charge codes',
    valueLabel: 'Code',
    isCode: true,
    purpose: 'Exported as typed, so match your desktop package.',
  },
};
