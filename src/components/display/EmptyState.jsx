import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Button } from '../controls/Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** `actions` are Button props; the first is the primary one. */
export function EmptyState({ icon, tone, title, message, actions = [] }) {
  const { tw } = useTheme();
  return (
    <View
      style={tw`w-full max-w-96 grow items-center justify-center gap-2 self-center px-5 py-6`}
    >
      <IconTile icon={icon} tone={tone} size={84} />
      <Text role="heading" variant="heading" style={tw`mt-3 text-center`}>
        {title}
      </Text>
      <Text color="textSecondary" style={tw`mb-2 text-center leading-[22px]`}>
        {message}
      </Text>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'outline'}
          style={tw`mt-1 self-stretch`}
          {...action}
        />
      ))}
    </View>
  );
}
