import { useMemo } from 'react';
import {
  Banner,
  Button,
  Card,
  Header,
  Icon,
  ListCard,
  ListRow,
  PickerSheet,
  Screen,
  ScrollContent,
  Section,
  SelectField,
  Text,
} from '../../components';
import { SitePicker } from '../../components/sites/SitePicker';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatCount, joinParts } from '../../domain/text';
import {
  findMappingError,
  getSampleValue,
  IMPORT_FIELDS,
  needsDefaultSite,
} from '../../formats/register/columnMapping';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSite } from '../../hooks/useSite';

const MAX_SAMPLE_LENGTH = 60;

export function ImportColumns({ flow }) {
  const { register, mapping, defaultSiteId } = flow;
  const { tw } = useTheme();
  const fieldPicker = useDisclosure();
  const sitePicker = useDisclosure();
  const defaultSite = useSite(defaultSiteId);
  const isSiteNeeded = useMemo(
    () => needsDefaultSite(register, mapping),
    [register, mapping],
  );
  const mappingError = findMappingError(mapping);
  const columns = useMemo(
    () =>
      register.headers.map((header, index) => ({
        title: header || `Column ${index + 1}`,
        subtitle: getSampleValue(register, index).slice(0, MAX_SAMPLE_LENGTH),
      })),
    [register],
  );

  function renderColumn(column, index) {
    const field = IMPORT_FIELDS.find(({ value }) => value === mapping[index]);
    return (
      <ListRow
        key={index}
        {...column}
        onPress={() => fieldPicker.open(index)}
        accessory={
          <>
            <Text
              variant="medium"
              color={field ? 'accent' : 'textSecondary'}
              style={tw`-mr-2 max-w-[40%] text-right`}
            >
              {field?.label ?? 'Ignored'}
            </Text>
            <Icon name="chevronDown" size={18} color="textSecondary" />
          </>
        }
      />
    );
  }

  return (
    <Screen
      header={<Header title="Check the Columns" />}
      footer={
        <Button
          label="Preview"
          trailingIcon="arrowRight"
          disabled={mappingError !== null}
          onPress={
            isSiteNeeded && !defaultSite ? sitePicker.open : flow.previewImport
          }
          style={tw`flex-1`}
        />
      }
    >
      <ScrollContent>
        <Card>
          <ListRow
            icon="spreadsheet"
            tone="pass"
            title={register.fileName}
            subtitle={formatCount(register.rows.length, 'row')}
          />
        </Card>
        {mappingError !== null && <Banner tone="fail" message={mappingError} />}
        {isSiteNeeded && (
          <SelectField
            label="Customer and site"
            hint="For the rows that do not name their own."
            text={joinParts(defaultSite?.customerName, defaultSite?.name)}
            onPress={sitePicker.open}
          />
        )}
        <Section title="Each column is read as">
          <ListCard>{columns.map(renderColumn)}</ListCard>
        </Section>
      </ScrollContent>
      {fieldPicker.isOpen && (
        <PickerSheet
          title={`Read “${columns[fieldPicker.value].title}” as`}
          clearLabel="Ignore this column"
          options={IMPORT_FIELDS}
          value={mapping[fieldPicker.value]}
          onSelect={field =>
            flow.correctMapping(mapping.toSpliced(fieldPicker.value, 1, field))
          }
          onClose={fieldPicker.close}
        />
      )}
      {sitePicker.isOpen && (
        <SitePicker
          value={defaultSiteId}
          onSelect={flow.setDefaultSiteId}
          onClose={sitePicker.close}
        />
      )}
    </Screen>
  );
}
