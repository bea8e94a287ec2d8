import {
  Button,
  CardList,
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Screen,
} from '../../components';
import { RecordCard } from '../../components/records/RecordCard';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useNotifications } from '../../context/NotificationProvider';
import { formatDateTime } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { usePrintLabel } from '../../hooks/usePrintLabel';
import { labelEndpoints } from '../../store/endpoints/labels';

export function PrintQueueScreen({ navigation }) {
  const { tw } = useTheme();
  const { confirmAction } = useNotifications();
  const { printLabel } = usePrintLabel();
  const queueQuery = labelEndpoints.listPrintJobs.useQuery();
  const removePrintJobs = useCommand(
    labelEndpoints.removePrintJobs,
    'Label not removed',
  );
  const applianceUuids =
    queueQuery.data?.map(({ applianceUuid }) => applianceUuid) ?? [];

  async function clearQueue() {
    const message =
      'The tests stay saved, and you can print a label from any result.';
    if (
      await confirmAction({
        title: 'Clear the queue?',
        message,
        confirmLabel: 'Clear queue',
        isDestructive: true,
      })
    ) {
      await removePrintJobs(applianceUuids);
    }
  }

  function renderPrintJob({ item }) {
    const { applianceUuid, applianceId, latestTestedAt, latestStatus } = item;
    return (
      <RecordCard
        record={item}
        subtitle={latestTestedAt && formatDateTime(latestTestedAt)}
        status={latestStatus ?? 'notTested'}
        action={
          <IconButton
            icon="close"
            iconSize={20}
            color="textSecondary"
            label={`Remove ${applianceId}`}
            onPress={() => removePrintJobs([applianceUuid])}
          />
        }
        onPress={() => navigation.navigate('Appliance', { applianceUuid })}
      />
    );
  }

  return (
    <Screen
      header={<Header title="Label Queue" />}
      footer={
        applianceUuids.length > 0 && (
          <>
            <Button
              variant="dangerOutline"
              label="Clear"
              onPress={clearQueue}
            />
            <Button
              icon="printer"
              label={`Print ${formatCount(applianceUuids.length, 'label')}`}
              onPress={printLabel}
              style={tw`flex-1`}
            />
          </>
        )
      }
    >
      <QueryView query={queueQuery}>
        {printJobs => (
          <CardList
            data={printJobs}
            keyExtractor={({ applianceUuid }) => applianceUuid}
            renderItem={renderPrintJob}
            ListEmptyComponent={
              <EmptyState
                icon="printer"
                tone="pass"
                title="No labels waiting"
                message="A label waits here whenever the printer is off, out of range or out of paper."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
