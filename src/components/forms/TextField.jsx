import { useContext, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { TEXT_STYLES } from '../../theme/textStyles';
import { RevealFieldContext } from '../layout/FieldScrollView';
import { Field, getOutlineClasses } from './Field';
import { useSelectAll } from './useSelectAll';

const MAX_LINE_LENGTH = 200;
const MAX_NOTE_LENGTH = 2000;

/** `prefix` and `suffix` sit inside the outline, and `action` beside it. */
export function TextField({
  label,
  value,
  error,
  hint,
  prefix,
  suffix,
  action,
  variant = 'input',
  multiline = false,
  selectsAllOnFocus = false,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { tw, colors, colorScheme } = useTheme();
  const revealField = useContext(RevealFieldContext);
  const outlineRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const { selectionProps, selectAll, releaseSelection } = useSelectAll();

  function handleFocus() {
    setIsFocused(true);
    selectAll(selectsAllOnFocus && value);
    revealField?.(outlineRef.current);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    releaseSelection();
    revealField?.(null);
    onBlur?.();
  }

  function handleChangeText(text) {
    releaseSelection();
    onChangeText(text);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={tw`flex-row gap-2`}>
        <View
          ref={outlineRef}
          style={tw.style(
            'flex-1',
            getOutlineClasses({ hasError: Boolean(error), isFocused }),
          )}
        >
          {prefix}
          <TextInput
            aria-label={label}
            value={value}
            multiline={multiline}
            // An imported value may be longer than can be typed, and must not be cut.
            maxLength={Math.max(
              value.length,
              multiline ? MAX_NOTE_LENGTH : MAX_LINE_LENGTH,
            )}
            maxFontSizeMultiplier={1.5}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.textSecondary}
            onChangeText={handleChangeText}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[
              TEXT_STYLES[variant],
              tw.style(
                'min-w-0 flex-1 self-stretch px-3 text-text',
                multiline ? 'min-h-20 py-3 align-top' : 'py-0',
                Boolean(suffix) && 'pr-0',
              ),
            ]}
            {...selectionProps}
            {...props}
          />
          {suffix}
        </View>
        {action}
      </View>
    </Field>
  );
}
