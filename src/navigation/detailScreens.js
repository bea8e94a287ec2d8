import { ApplianceFormScreen } from '../screens/Appliances/ApplianceFormScreen';
import { ApplianceScreen } from '../screens/Appliances/ApplianceScreen';
import { AppliancesScreen } from '../screens/Appliances/AppliancesScreen';
import { CustomerFormScreen } from '../screens/Customers/CustomerFormScreen';
import { LocationsScreen } from '../screens/Customers/LocationsScreen';
import { SiteFormScreen } from '../screens/Customers/SiteFormScreen';
import { SitesScreen } from '../screens/Customers/SitesScreen';
import { DataTransferScreen } from '../screens/DataTransfer/DataTransferScreen';
import { ExportScreen } from '../screens/DataTransfer/ExportScreen';
import { ImportScreen } from '../screens/DataTransfer/ImportScreen';
import { DevicesScreen } from '../screens/Devices/DevicesScreen';
import { PrintQueueScreen } from '../screens/Devices/PrintQueueScreen';
import { JobCompletionScreen } from '../screens/JobCompletion/JobCompletionScreen';
import { SignatureScreen } from '../screens/JobCompletion/SignatureScreen';
import { EditTestScreen } from '../screens/NewTest/EditTestScreen';
import { NewTestScreen } from '../screens/NewTest/NewTestScreen';
import { QuickTestScreen } from '../screens/QuickTest/QuickTestScreen';
import { DueSitesScreen } from '../screens/Retests/DueSitesScreen';
import { RetestsScreen } from '../screens/Retests/RetestsScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { BusinessScreen } from '../screens/Settings/BusinessScreen';
import { IdSettingsScreen } from '../screens/Settings/IdSettingsScreen';
import { InstrumentFormScreen } from '../screens/Settings/InstrumentFormScreen';
import { InstrumentsScreen } from '../screens/Settings/InstrumentsScreen';
import { LabelSettingsScreen } from '../screens/Settings/LabelSettingsScreen';
import { ListEditorScreen } from '../screens/Settings/ListEditorScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ResistanceCalculatorScreen } from '../screens/Tools/ResistanceCalculatorScreen';
import { RiskCalculatorScreen } from '../screens/Tools/RiskCalculatorScreen';
import { TestSetupFormScreen } from '../screens/Tools/TestSetupFormScreen';
import { TestSetupsScreen } from '../screens/Tools/TestSetupsScreen';
import { ToolsScreen } from '../screens/Tools/ToolsScreen';

/** The screens that open above the tabs, by route name. */
export const DETAIL_SCREENS = {
  ApplianceForm: ApplianceFormScreen,
  Appliance: ApplianceScreen,
  Appliances: AppliancesScreen,
  CustomerForm: CustomerFormScreen,
  Locations: LocationsScreen,
  SiteForm: SiteFormScreen,
  Sites: SitesScreen,
  DataTransfer: DataTransferScreen,
  Export: ExportScreen,
  Import: ImportScreen,
  Devices: DevicesScreen,
  PrintQueue: PrintQueueScreen,
  JobCompletion: JobCompletionScreen,
  Signature: SignatureScreen,
  EditTest: EditTestScreen,
  NewTest: NewTestScreen,
  QuickTest: QuickTestScreen,
  DueSites: DueSitesScreen,
  Retests: RetestsScreen,
  Review: ReviewScreen,
  Business: BusinessScreen,
  IdSettings: IdSettingsScreen,
  InstrumentForm: InstrumentFormScreen,
  Instruments: InstrumentsScreen,
  LabelSettings: LabelSettingsScreen,
  ListEditor: ListEditorScreen,
  Settings: SettingsScreen,
  ResistanceCalculator: ResistanceCalculatorScreen,
  RiskCalculator: RiskCalculatorScreen,
  TestSetupForm: TestSetupFormScreen,
  TestSetups: TestSetupsScreen,
  Tools: ToolsScreen,
};
