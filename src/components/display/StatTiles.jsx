import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatInteger } from '../../domain/text';
import { Card } from '../layout/Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A two-column grid of `{ label, count, icon, tone }`. */
export function StatTiles({ stats }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {stats.map(({ label, count, icon, tone }) => {
        const color = count > 0 ? tone : 'textSecondary';
        return (
          <Card
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${count}`}
            style={tw`grow basis-[40%] gap-0.5 px-3.5 py-3`}
          >
            <View style={tw`flex-row items-center justify-between`}>
              <Text variant="count" color={color}>
                {formatInteger(count)}
              </Text>
              <Icon name={icon} color={color} />
            </View>
            <Text variant="secondary">{label}</Text>
          </Card>
        );
      })}
    </View>
  );
}
