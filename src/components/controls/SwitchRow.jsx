import { Switch } from 'react-native-paper';
import { ListRow } from '../layout/ListRow';

/** A tap anywhere on the row toggles it; a screen reader uses the switch itself. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      accessory={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
        />
      }
      {...props}
    />
  );
}
