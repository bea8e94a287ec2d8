import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  CardList,
  DetailCard,
  Header,
  IconButton,
  ListRow,
  Screen,
  StatTiles,
} from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDate } from '../../domain/dates';
import { STATUS_LABELS } from '../../domain/outcome';
import { formatInteger, joinParts } from '../../domain/text';
import { useBackButton } from '../../hooks/useBackButton';

function listFindings({ skippedRows, movedAppliances, leadingZeroMatches }) {
  const findingsByTitle = {
    'Moving to another site': movedAppliances.map(
      ({ applianceId, fromSiteName, toSiteName }) => ({
        title: applianceId,
        subtitle: `From ${fromSiteName} to ${toSiteName}`,
      }),
    ),
    'Leading zeros may be missing': leadingZeroMatches.map(
      ({ applianceId, storedApplianceId }) => ({
        title: applianceId,
        subtitle: `Will be added as new, but you already have ${storedApplianceId}`,
      }),
    ),
    'Skipped rows': skippedRows.map(({ lineNumber, reason }) => ({
      title: `Line ${lineNumber}`,
      subtitle: reason,
    })),
  };
  return Object.entries(findingsByTitle)
    .filter(([, data]) => data.length > 0)
    .map(([title, data]) => ({
      title: joinParts(title, formatInteger(data.length)),
      data,
    }));
}

function ImportTotals({ preview }) {
  const { tw } = useTheme();
  const { dateReading } = preview;
  const formatIfAny = count => count > 0 && formatInteger(count);

  return (
    <View style={tw`mt-1 mb-2 gap-3`}>
      {!preview.hasChanges && (
        <Banner
          tone="warning"
          title="Nothing to import"
          message="Every row is already in your records, or is skipped."
        />
      )}
      <StatTiles
        stats={[
          {
            label: 'New appliances',
            count: preview.newCount,
            icon: 'plus',
            tone: 'pass',
          },
          {
            label: 'Updated',
            count: preview.updatedCount,
            icon: 'pencil',
            tone: 'accent',
          },
          {
            label: 'Unchanged',
            count: preview.unchangedCount,
            icon: 'check',
            tone: 'text',
          },
          {
            label: 'Rows skipped',
            count: preview.skippedRows.length,
            icon: 'alert',
            tone: 'warning',
          },
        ]}
      />
      <DetailCard
        details={{
          'Tests to add': formatInteger(preview.testCount),
          'Of which failed': formatIfAny(preview.failedTestCount),
          [`No readings: ${STATUS_LABELS.visualOnly}`]: formatIfAny(
            preview.visualOnlyTestCount,
          ),
          'Tests already stored': formatIfAny(preview.duplicateTestCount),
          'New customers': preview.newCustomerNames.join('\n'),
          'New sites': preview.newSiteNames.join('\n'),
        }}
      />
      {dateReading && (
        <Banner
          icon="calendar"
          title={dateReading.description}
          message={`“${dateReading.exampleText}” is read as ${formatDate(
            dateReading.exampleInstant,
          )}.`}
        />
      )}
    </View>
  );
}

export function ImportPreview({ flow: { plan, showColumns, applyImport } }) {
  const { tw } = useTheme();
  const { preview } = plan;
  useBackButton(showColumns);

  return (
    <Screen
      header={
        <Header
          title="Preview the Import"
          leftAction={
            <IconButton
              icon="arrowLeft"
              label="Back to the columns"
              onPress={showColumns}
            />
          }
        />
      }
      footer={
        <Button
          icon="fileImport"
          label="Import"
          disabled={!preview.hasChanges}
          onPress={applyImport}
          style={tw`flex-1`}
        />
      }
    >
      <CardList
        sections={listFindings(preview)}
        keyExtractor={(finding, index) => String(index)}
        renderItem={({ item }) => (
          <Card tone="warning" style={tw`my-1`}>
            <ListRow {...item} />
          </Card>
        )}
        ListHeaderComponent={<ImportTotals preview={preview} />}
      />
    </Screen>
  );
}
