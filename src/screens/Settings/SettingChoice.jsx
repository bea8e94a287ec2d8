import { View } from 'react-native';
import { SegmentedControl, Text } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

export function SettingChoice({ name, title, subtitle, options }) {
  const { tw } = useTheme();
  const updateSettings = useUpdateSettings();
  return (
    <View style={tw`gap-0.5 p-3.5`}>
      <Text variant="strong">{title}</Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      <SegmentedControl
        label={title}
        options={options}
        value={useSetting(name)}
        onChange={value => updateSettings({ [name]: value })}
        style={tw`mt-2`}
      />
    </View>
  );
}
