import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { Icon } from './Icon';
import { Text } from './Text';

export const TONE_ICONS = {
  accent: 'info',
  pass: 'checkCircle',
  warning: 'alert',
  fail: 'closeCircle',
};

/** A tinted notice. `actions` are Button props; `accessory` sits beside the text. */
export function Banner({
  tone = 'accent',
  icon,
  title,
  message,
  actions,
  accessory,
}) {
  const { tw } = useTheme();
  return (
    <Card
      tone={tone}
      role={tone === 'fail' ? 'alert' : undefined}
      style={tw`gap-2.5 p-3`}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={tone} size={22} />
        <View style={tw`flex-1 gap-0.5`}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? (
            <Text variant="secondary" color={title ? 'textSecondary' : 'text'}>
              {message}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {actions && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {actions.map(action => (
            <Button
              key={action.label}
              variant="outline"
              isCompact
              style={tw`grow`}
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
