import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

/**
 * `accessory` replaces the chevron of a pressable row. `actions` are controls of
 * their own, so they sit outside the pressable area.
 */
export function ListRow({
  icon,
  tone,
  title,
  titleVariant = 'strong',
  subtitle,
  accessory,
  actions,
  style,
  ...props
}) {
  const { tw } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const hasChevron =
    Boolean(props.onPress) && accessory === undefined && !actions;
  const row = (
    <Container
      style={[
        tw.style(
          'min-h-13 flex-row items-center gap-3 px-3.5 py-2.5',
          Boolean(actions) && 'flex-1 pr-0',
        ),
        style,
      ]}
      {...props}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant={titleVariant} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {hasChevron ? (
        <Icon name="chevronRight" color="textSecondary" />
      ) : (
        accessory
      )}
    </Container>
  );
  return actions ? (
    <View style={tw`flex-row items-center`}>
      {row}
      {actions}
    </View>
  ) : (
    row
  );
}
