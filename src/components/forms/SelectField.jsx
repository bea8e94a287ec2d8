import { useTheme } from '../../context/ColorSchemeProvider';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Field, getOutlineClasses } from './Field';

/** Looks like a text field, and opens a picker when pressed. */
export function SelectField({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevronDown',
  error,
  hint,
  onPress,
  style,
}) {
  const { tw } = useTheme();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}, ${text || placeholder}`}
        onPress={onPress}
        style={tw.style(
          getOutlineClasses({ hasError: Boolean(error) }),
          'gap-2 px-[13px] py-2',
        )}
      >
        <Text
          variant="input"
          color={text ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={tw`flex-1`}
        >
          {text || placeholder}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}
