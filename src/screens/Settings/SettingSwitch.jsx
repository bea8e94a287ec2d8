import { SwitchRow } from '../../components/controls/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

export function SettingSwitch({ name, ...props }) {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      value={useSetting(name)}
      onChange={value => updateSettings({ [name]: value })}
      {...props}
    />
  );
}
