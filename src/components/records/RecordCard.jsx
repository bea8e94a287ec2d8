import { View } from 'react-native';
import { Card, StatusBadge, Text, Touchable } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDescription } from '../../domain/text';

/** An appliance or a test in a list. `status` is one that StatusBadge knows. */
export function RecordCard({
  record: { applianceId, description },
  subtitle,
  status,
  caption,
  action,
  onPress,
  style,
}) {
  const { tw } = useTheme();
  return (
    <Card
      tone={status === 'fail' ? 'fail' : undefined}
      style={[tw`mt-1 mb-1 flex-row items-center`, style]}
    >
      <Touchable
        onPress={onPress}
        style={tw.style(
          'min-h-17 flex-1 flex-row items-center gap-2 py-2.5 pl-3.5',
          !action && 'pr-3',
        )}
      >
        <View style={tw`flex-1 gap-0.5`}>
          <Text numberOfLines={2}>
            <Text variant="strong">{applianceId}</Text> ·{' '}
            {formatDescription(description)}
          </Text>
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        </View>
        <View style={tw`items-end gap-0.5`}>
          <StatusBadge status={status} />
          {caption ? <Text variant="secondary">{caption}</Text> : null}
        </View>
      </Touchable>
      {action}
    </Card>
  );
}
