import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'onFill' },
  pass: { classes: 'bg-passFill', color: 'onFill' },
  danger: { classes: 'bg-failFill', color: 'onFill' },
  outline: { classes: 'border border-inputBorder bg-card', color: 'text' },
  dangerOutline: {
    classes: 'border border-inputBorder bg-card',
    color: 'fail',
  },
  tonal: {
    classes: 'border border-accentBorder bg-accentTint',
    color: 'accent',
  },
  link: { classes: '', color: 'accent' },
  unavailable: { classes: 'bg-neutralTint', color: 'neutral' },
};

/** `isUnavailable` greys the button out but leaves it pressable, to explain why. */
export function Button({
  label,
  detail,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact = false,
  isUnavailable = false,
  style,
  ...props
}) {
  const { tw } = useTheme();
  const { classes, color } = VARIANTS[isUnavailable ? 'unavailable' : variant];
  const iconSize = isCompact ? 18 : 20;
  return (
    <Touchable
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-xl py-1.5',
          isCompact ? 'min-h-11 px-3' : 'min-h-13 px-3.5',
          classes,
        ),
        style,
      ]}
      {...props}
    >
      {icon ? <Icon name={icon} color={color} size={iconSize} /> : null}
      <View style={tw`shrink`}>
        <Text
          variant={isCompact ? 'control' : 'button'}
          color={color}
          maxFontSizeMultiplier={1.5}
          style={tw`text-center`}
        >
          {label}
        </Text>
        {detail ? (
          <Text
            variant="secondary"
            color={color}
            maxFontSizeMultiplier={1.5}
            style={tw`text-center`}
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {trailingIcon ? (
        <Icon name={trailingIcon} color={color} size={iconSize} />
      ) : null}
    </Touchable>
  );
}
