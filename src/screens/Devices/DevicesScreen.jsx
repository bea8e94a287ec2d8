import {
  Button,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Section,
} from '../../components';
import { useNotifications } from '../../context/NotificationProvider';
import { formatCount } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useQueryData } from '../../hooks/useQueryData';
import { labelEndpoints } from '../../store/endpoints/labels';
import { DeviceCard } from './DeviceCard';

export function DevicesScreen({ navigation }) {
  const { showToast } = useNotifications();
  const printJobs = useQueryData(labelEndpoints.listPrintJobs) ?? [];
  const printSampleLabel = useCommand(
    labelEndpoints.printSampleLabel,
    'Test label not printed',
  );

  async function printTestLabel() {
    if (!(await printSampleLabel()).error) {
      showToast('Test label sent to the printer');
    }
  }

  return (
    <Screen header={<Header title="Devices" />}>
      <ScrollContent>
        <Section title="Tester">
          <DeviceCard
            deviceKind="tester"
            icon="gauge"
            tone="cyan"
            supportedModels="Metrel MI 3360, through a Bluetooth LE serial adapter"
          />
        </Section>
        <Section title="Label printer">
          <DeviceCard
            deviceKind="printer"
            icon="printer"
            tone="purple"
            supportedModels="Zebra Link-OS printers with Bluetooth LE"
          >
            <Button
              variant="tonal"
              isCompact
              icon="printer"
              label="Print a test label"
              onPress={printTestLabel}
            />
          </DeviceCard>
        </Section>
        <ListCard>
          <ListRow
            icon="tag"
            title="Labels"
            subtitle="Barcode, contents and printing"
            onPress={() => navigation.navigate('LabelSettings')}
          />
          <ListRow
            icon="list"
            tone="orange"
            title="Label queue"
            subtitle={`${formatCount(printJobs.length, 'label')} waiting`}
            onPress={() => navigation.navigate('PrintQueue')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
