import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { TEXT_STYLES } from '../../theme/textStyles';
import { Field, getOutlineClasses } from './Field';

const MAX_LINE_LENGTH = 200;
const MAX_NOTE_LENGTH = 2000;

/** `prefix` and `suffix` sit inside the outline, and `action` beside it. */
export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  action,
  variant = 'input',
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { tw, colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={tw`flex-row gap-2`}>
        <View
          style={tw.style(
            'flex-1',
            getOutlineClasses({ hasError: Boolean(error), isFocused }),
          )}
        >
          {prefix}
          <TextInput
            aria-label={label}
            multiline={multiline}
            maxLength={multiline ? MAX_NOTE_LENGTH : MAX_LINE_LENGTH}
            maxFontSizeMultiplier={1.5}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.textSecondary}
            onFocus={() => {
              setIsFocused(true);
              onFocus?.();
            }}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              TEXT_STYLES[variant],
              tw.style(
                'min-w-0 flex-1 self-stretch px-3 text-text',
                multiline ? 'min-h-20 py-3 align-top' : 'py-0',
                Boolean(suffix) && 'pr-0',
              ),
            ]}
            {...props}
          />
          {suffix}
        </View>
        {action}
      </View>
    </Field>
  );
}
