import { View } from 'react-native';
import { BottomSheet, Button, ChipGroup, Section } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import {
  isRemovableMeasurement,
  removeMeasurement,
  setResult,
} from '../../domain/draft/draftMeasurements';
import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import { formatLimit, getResultWords } from '../../domain/measurements';
import { useQueryData } from '../../hooks/useQueryData';
import { listEndpoints } from '../../store/endpoints/lists';

export function ResultSheet({
  editor: { testDraft, updateDraft },
  rowIndex,
  label,
  onClose,
}) {
  const { tw } = useTheme();
  const measurement = testDraft.measurements[rowIndex];
  const { kind } = measurement;
  const words = getResultWords(kind);
  const recentResults =
    useQueryData(listEndpoints.listRecentResults, kind) ?? [];
  const resultLists = [
    ['Recent', recentResults],
    [
      'Common',
      MEASUREMENT_KINDS[kind].commonResults.filter(
        result => !recentResults.includes(result),
      ),
    ],
  ].filter(([, results]) => results.length > 0);

  function applyAndClose(transform) {
    onClose();
    updateDraft(transform);
  }

  const selectResult = result =>
    applyAndClose(draft => setResult(draft, rowIndex, result));

  return (
    <BottomSheet
      title={`${label} result`}
      subtitle={`Limit ${formatLimit(measurement)}`}
      onClose={onClose}
    >
      {resultLists.map(([title, results]) => (
        <Section key={title} title={`${title} readings`}>
          <ChipGroup
            label={title}
            options={results.map(result => ({
              value: result,
              label: result,
            }))}
            value={measurement.result}
            onChange={selectResult}
            chipStyle={tw`min-w-[22.8%] px-1.5`}
          />
        </Section>
      ))}
      <View style={tw`mt-1 flex-row gap-2`}>
        <Button
          variant="dangerOutline"
          icon="close"
          label={words.fail}
          onPress={() => selectResult(words.fail)}
          style={tw`flex-1`}
        />
        <Button
          variant="pass"
          icon="check"
          label={words.pass}
          onPress={() => selectResult(words.pass)}
          style={tw`flex-1`}
        />
      </View>
      <Button
        variant="outline"
        label="Not Tested"
        onPress={() => selectResult(null)}
      />
      {isRemovableMeasurement(testDraft, rowIndex) && (
        <Button
          variant="dangerOutline"
          icon="trash"
          label="Remove this row"
          onPress={() =>
            applyAndClose(draft => removeMeasurement(draft, rowIndex))
          }
        />
      )}
    </BottomSheet>
  );
}
