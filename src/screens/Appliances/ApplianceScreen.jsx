import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  DetailCard,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  StatusBadge,
} from '../../components';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { ApplianceDetailCard } from '../../components/records/ApplianceDetailCard';
import { ReadingChart } from '../../components/records/ReadingChart';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDate } from '../../domain/dates';
import { getDueStatus } from '../../domain/dueDates';
import { formatTestType } from '../../domain/measurementKinds';
import { getDisplayStatus } from '../../domain/outcome';
import { listReadingSeries } from '../../domain/readingTrend';
import { formatCount, formatDescription, joinParts } from '../../domain/text';
import { createRetestTarget, useStartTest } from '../../hooks/useStartTest';
import { useToday } from '../../hooks/useToday';
import { applianceEndpoints } from '../../store/endpoints/appliances';
import { ApplianceMenu } from './ApplianceMenu';

const formatDueDate = dueDate => (dueDate ? formatDate(dueDate) : 'No date');

function ApplianceOverview({ appliance, history }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const startTest = useStartTest();

  return (
    <Screen
      header={
        <Header
          title="Appliance"
          rightAction={
            <ApplianceMenu appliance={appliance} testCount={history.length} />
          }
        />
      }
      footer={
        <Button
          icon={appliance.isFailed ? 'wrench' : 'plug'}
          label={appliance.isFailed ? 'Repair and retest' : 'Test now'}
          onPress={() => startTest('NewTest', createRetestTarget(appliance))}
          style={tw`flex-1`}
        />
      }
    >
      <ScrollContent>
        <Card>
          <ListRow
            icon="plug"
            title={appliance.applianceId}
            titleVariant="heading"
            subtitle={formatDescription(appliance.description)}
            accessory={<StatusBadge status={getDueStatus(appliance, today)} />}
            style={tw`py-3.5`}
          />
        </Card>
        <DetailCard
          details={{
            Customer: appliance.customerName,
            Site: appliance.siteName,
            Location: appliance.locationName,
            'Visual due': formatDueDate(appliance.visualDueDate),
            'Electrical due': formatDueDate(appliance.electricalDueDate),
          }}
        />
        <Section title={formatCount(history.length, 'test')}>
          <ListCard>
            {history.length === 0 && (
              <ListRow
                title="This appliance has never been tested"
                titleVariant="body"
              />
            )}
            {history.toReversed().map(test => (
              <ListRow
                key={test.id}
                title={formatDate(test.testedAt)}
                subtitle={joinParts(
                  test.siteId !== appliance.siteId && test.siteName,
                  test.locationName,
                  formatTestType(test.testType),
                )}
                accessory={<StatusBadge status={getDisplayStatus(test)} />}
                onPress={() =>
                  navigation.navigate('Review', { testId: test.id })
                }
              />
            ))}
          </ListCard>
        </Section>
        {listReadingSeries(history).map(series => (
          <ReadingChart key={series.kind} series={series} />
        ))}
        <Section title="Details">
          <ApplianceDetailCard appliance={appliance} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export function ApplianceScreen({ route }) {
  return (
    <RecordScreen
      title="Appliance"
      query={applianceEndpoints.loadAppliance.useQuery(
        route.params.applianceUuid,
      )}
    >
      {data => <ApplianceOverview {...data} />}
    </RecordScreen>
  );
}
