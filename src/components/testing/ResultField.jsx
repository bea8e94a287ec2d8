import { Icon, Text, TextField, Touchable } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { setResult } from '../../domain/draft/draftMeasurements';
import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import { getResultWords } from '../../domain/measurements';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getOutlineClasses } from '../forms/Field';
import { ResultSheet } from './ResultSheet';

const MAX_RESULT_LENGTH = 10;

/** A reading that can be typed or picked. Polarity can only be picked. */
export function ResultField({
  editor,
  rowIndex,
  label,
  placeholder = 'Result',
  onFocus,
  style,
}) {
  const { tw } = useTheme();
  const sheet = useDisclosure();
  const { kind, result } = editor.testDraft.measurements[rowIndex];
  const { unit } = MEASUREMENT_KINDS[kind];
  const isWord = Object.values(getResultWords(kind)).includes(result);
  const emptyText = result === null ? 'Not Tested' : placeholder;

  function typeResult(text) {
    // A number pad cannot respell a word, so the first key replaces it.
    editor.updateDraft(draft =>
      setResult(draft, rowIndex, isWord ? text.replace(/[a-z]/gi, '') : text),
    );
  }

  return (
    <>
      {unit === '' ? (
        <Touchable
          aria-label={`${label} result, ${result || emptyText}`}
          onPress={sheet.open}
          style={[tw.style(getOutlineClasses({}), 'pr-2.5 pl-[13px]'), style]}
        >
          <Text
            variant={result ? 'title' : 'input'}
            color={result ? 'text' : 'textSecondary'}
            style={tw`flex-1`}
          >
            {result || emptyText}
          </Text>
          <Icon name="chevronDown" size={18} color="textSecondary" />
        </Touchable>
      ) : (
        <TextField
          aria-label={`${label} result`}
          variant={result ? 'reading' : 'input'}
          inputMode="decimal"
          returnKeyType="done"
          maxLength={MAX_RESULT_LENGTH}
          // Larger figures would hide the end of a reading such as >199.9.
          maxFontSizeMultiplier={1.1}
          selectsAllOnFocus
          placeholder={emptyText}
          value={result ?? ''}
          onChangeText={typeResult}
          onFocus={onFocus}
          style={style}
          suffix={
            <Touchable
              aria-label={`${unit}, choose ${label} result`}
              onPress={sheet.open}
              style={tw`min-w-11 flex-row items-center justify-end gap-1 self-stretch pr-2`}
            >
              {result !== null && !isWord && (
                <Text variant="secondary" maxFontSizeMultiplier={1.3}>
                  {unit}
                </Text>
              )}
              <Icon name="chevronDown" size={18} color="textSecondary" />
            </Touchable>
          }
        />
      )}
      {sheet.isOpen && (
        <ResultSheet
          editor={editor}
          rowIndex={rowIndex}
          label={label}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
