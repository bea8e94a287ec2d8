import {
  Button,
  Card,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Section,
} from '../../components';
import { FileDelivery } from '../../components/transfer/FileDelivery';
import { RestoreOptions } from '../../components/transfer/RestoreOptions';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatLastBackup } from '../../domain/reminders';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { transferEndpoints } from '../../store/endpoints/transfer';
import { UndoImportBanner } from './UndoImportBanner';
import { WifiStatusRow } from './WifiStatusRow';

export function DataTransferScreen({ navigation }) {
  const { tw } = useTheme();
  const delivery = useDisclosure();
  const lastBackupAt = useSetting('lastBackupAt');
  const updateSettings = useUpdateSettings();

  const backup = {
    title: 'Back up everything',
    subtitle: 'Keep the file somewhere other than this phone.',
    endpoint: transferEndpoints.createBackup,
    onDelivered: startedAt => updateSettings({ lastBackupAt: startedAt }),
  };
  const databaseFile = {
    title: 'Export database file',
    subtitle: 'Every record, without photos, signatures or certificates.',
    endpoint: transferEndpoints.exportDatabaseFile,
  };

  return (
    <Screen header={<Header title="Data Transfer" />}>
      <ScrollContent>
        <Card>
          <ListRow
            icon="archive"
            tone={lastBackupAt ? 'pass' : 'warning'}
            title={formatLastBackup(lastBackupAt)}
            subtitle="Records, photos, signatures, certificates and settings in one file"
            style={tw`pt-3.5`}
          />
          <Button
            label="Back up now"
            onPress={() => delivery.open(backup)}
            style={tw`mx-3.5 mb-3.5`}
          />
        </Card>
        <UndoImportBanner />
        <Section title="Desktop package">
          <ListCard>
            <ListRow
              icon="fileImport"
              title="Import a file"
              subtitle="A register in CSV or Excel"
              onPress={() => navigation.navigate('Import')}
            />
            <ListRow
              icon="spreadsheet"
              tone="pass"
              title="Export CSV"
              subtitle="By customer, site and dates"
              onPress={() => navigation.navigate('Export')}
            />
            <ListRow
              icon="database"
              tone="purple"
              title="Export database file"
              subtitle="One SQLite file"
              onPress={() => delivery.open(databaseFile)}
            />
            <WifiStatusRow />
          </ListCard>
        </Section>
        <RestoreOptions />
      </ScrollContent>
      {delivery.isOpen && (
        <FileDelivery {...delivery.value} onClose={delivery.close} />
      )}
    </Screen>
  );
}
