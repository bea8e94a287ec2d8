import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });

function AndroidDateDialog({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}) {
  const handleResult = useEffectEvent((event, date) => {
    // A dismissal also carries a date.
    if (event.type === 'set') {
      onSelect(date);
    } else {
      onCancel();
    }
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onChange: (event, date) => handleResult(event, date),
      onError: () => onCancel(),
    });
  });

  // The library's own component reopens the dialog whenever a callback changes.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosInlinePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
  renderContainer,
}) {
  function handleChange(event, date) {
    if (event.type === 'set') {
      onChange(date);
    }
  }

  return renderContainer(
    <DateTimePicker
      mode="date"
      display="inline"
      style={styles.inlinePicker}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onChange={handleChange}
    />,
  );
}

/**
 * Mount it while the user picks a date. Android opens the system dialog and
 * renders nothing; iOS renders an inline calendar inside `renderContainer`. A
 * reported date includes a time of day.
 * @param {object} props
 * @param {Date} props.value
 * @param {Date} [props.minimumDate]
 * @param {Date} [props.maximumDate]
 * @param {(date: Date) => void} props.onSelect Android only.
 * @param {() => void} props.onCancel Android only.
 * @param {(date: Date) => void} props.onChange iOS only, for each change.
 * @param {'light' | 'dark'} props.colorScheme iOS only.
 * @param {string} props.accentColor iOS only.
 * @param {(inlinePicker: object) => object} props.renderContainer iOS only.
 */
export function DatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDateDialog {...props} />
  ) : (
    <IosInlinePicker {...props} />
  );
}
