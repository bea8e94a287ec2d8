import { useTheme } from '../../context/ColorSchemeProvider';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

/** `isUnavailable` greys the button out but leaves it pressable, to explain why. */
export function IconButton({
  icon,
  label,
  color,
  iconSize = 24,
  isUnavailable = false,
  style,
  ...props
}) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        tw`h-11 w-11 items-center justify-center`,
        isUnavailable && tw`opacity-40`,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}
