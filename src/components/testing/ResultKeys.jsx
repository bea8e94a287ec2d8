import { View } from 'react-native';
import { Chip } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { setResult } from '../../domain/draft/draftMeasurements';
import { getResultWords, toggleComparator } from '../../domain/measurements';

const COMPARATOR_NAMES = { '<': 'less than', '>': 'greater than' };

/** The keys that a phone's number pad lacks, for the row being typed in. */
export function ResultKeys({ editor: { testDraft, updateDraft }, rowIndex }) {
  const { tw } = useTheme();
  const { kind, result } = testDraft.measurements[rowIndex];
  const { pass } = getResultWords(kind);
  const selectResult = nextResult =>
    updateDraft(draft => setResult(draft, rowIndex, nextResult));

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {Object.entries(COMPARATOR_NAMES).map(([comparator, name]) => (
        <Chip
          key={comparator}
          label={comparator}
          aria-label={`${comparator} ${name}`}
          isSelected={result?.startsWith(comparator)}
          onPress={() => selectResult(toggleComparator(result, comparator))}
          style={tw`grow`}
        />
      ))}
      <Chip
        label={pass}
        // A slip from the comparator keys must not replace a failing reading.
        disabled={/\d/.test(result)}
        isSelected={result === pass}
        onPress={() => selectResult(pass)}
        style={tw`grow`}
      />
      <Chip
        label="Not Tested"
        isSelected={result === null}
        onPress={() => selectResult(null)}
        style={tw`grow`}
      />
    </View>
  );
}
