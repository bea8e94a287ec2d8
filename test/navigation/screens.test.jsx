import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DETAIL_SCREENS } from '../../src/navigation/detailScreens';
import { pressControls, renderApp } from '../support/renderApp';

const TO_CUSTOMER = ['Customers', 'Riverside Design Ltd'];
const TO_REVIEW = ['Results', 'AB0003'];
const TO_APPLIANCE = [...TO_REVIEW, 'Full history'];

// Route name: [its heading, ...the controls that lead to it from Home].
const PATHS = {
  Home: ['Plugmark'],
  Results: ['Results', 'Results'],
  Customers: ['Customers', 'Customers'],
  Appliance: ['Appliance', ...TO_APPLIANCE],
  ApplianceForm: [
    'Edit AB0003',
    ...TO_APPLIANCE,
    'Appliance options',
    'Edit details',
  ],
  Appliances: [/^Appliances/, 'Still due here', 'Search appliances'],
  Business: ['Business and Engineer', 'Settings', 'Business and engineer'],
  CustomerForm: ['New Customer', 'Customers', 'New customer'],
  DataTransfer: ['Data Transfer', 'Open menu', 'Data Transfer'],
  Devices: ['Devices', 'No tester'],
  DueSites: ['Sites Due', 'Open menu', 'Sites Due'],
  EditTest: ['Edit Result', ...TO_REVIEW, 'Edit'],
  Export: ['Export CSV', 'Open menu', 'Data Transfer', 'Export CSV'],
  IdSettings: ['Appliance IDs', 'Settings', 'Appliance IDs'],
  Import: ['Import', 'Open menu', 'Data Transfer', 'Import a file'],
  InstrumentForm: [
    'New Instrument',
    'Settings',
    'Test instruments',
    'Add instrument',
  ],
  Instruments: ['Test Instruments', 'Settings', 'Test instruments'],
  JobCompletion: ['6 appliances tested', 'Open menu', 'Job Completion'],
  LabelSettings: ['Labels', 'Settings', 'Labels'],
  ListEditor: ['Fuse ratings', 'Settings', 'Fuse ratings'],
  Locations: ['Locations', ...TO_CUSTOMER, 'Print Studio'],
  NewTest: [
    'Retest periods',
    'New Test',
    'Monitor',
    'Next',
    'Pass',
    'Next',
    'Pass the rest',
    'Next',
  ],
  PrintQueue: ['Label Queue', 'No tester', 'Label queue'],
  QuickTest: ['Quick Test', 'Quick Test'],
  ResistanceCalculator: [
    'Resistance Calculator',
    'Tools',
    'Resistance Calculator',
  ],
  Retests: [/^Retests/, 'Still due here'],
  Review: ['Measurements', ...TO_REVIEW],
  RiskCalculator: ['Risk Calculator', 'Tools', 'Risk Calculator'],
  Settings: ['Settings', 'Settings'],
  Signature: [
    'Customer Signature',
    'Open menu',
    'Job Completion',
    'Get signature',
  ],
  SiteForm: ['New Site', ...TO_CUSTOMER, 'Add site'],
  Sites: ['Sites', ...TO_CUSTOMER],
  TestSetupForm: ['New Setup', 'Tools', 'Custom Test Setup', 'New setup'],
  TestSetups: ['Standard setups', 'Tools', 'Custom Test Setup'],
  Tools: ['Tools', 'Tools'],
};

test('every registered screen has a path', () => {
  expect(Object.keys(PATHS)).toEqual(
    expect.arrayContaining(Object.keys(DETAIL_SCREENS)),
  );
});

test.each(Object.entries(PATHS))(
  `%s renders on ${Platform.OS}`,
  async (_, [heading, ...controlNames]) => {
    await renderApp();
    await pressControls(...controlNames);
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  },
);
