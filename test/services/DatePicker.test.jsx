import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../src/services/DatePicker';
import { setPlatform } from './support/setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 2, 9);
let props;

beforeEach(() => {
  jest.clearAllMocks();
  props = {
    value: new Date(2027, 2, 1),
    maximumDate: new Date(2027, 2, 31),
    colorScheme: 'dark',
    onSelect: jest.fn(),
    onCancel: jest.fn(),
    onChange: jest.fn(),
    renderContainer: jest.fn(inlinePicker => inlinePicker),
  };
});

describe('on Android', () => {
  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  beforeEach(() => {
    setPlatform('android');
    render(<DatePicker {...props} />);
  });

  test('opens the system dialog in place of a view', () => {
    expect(getDialogOptions()).toMatchObject({
      value: props.value,
      maximumDate: props.maximumDate,
    });
    expect(screen.toJSON()).toBeNull();
  });

  test('does not reopen the dialog when its props change', () => {
    screen.rerender(
      <DatePicker {...props} value={new Date()} onSelect={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('passes the picked date to the latest onSelect', () => {
    const onSelect = jest.fn();
    screen.rerender(<DatePicker {...props} onSelect={onSelect} />);

    getDialogOptions().onChange({ type: 'set' }, PICKED_DATE);

    expect(onSelect).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('reports a dismissal as onCancel although it carries a date', () => {
    getDialogOptions().onChange({ type: 'dismissed' }, props.value);

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onSelect).not.toHaveBeenCalled();
  });

  test('closes the dialog when unmounted', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(<DatePicker {...props} />);
  });

  test('passes a themed inline picker to renderContainer', () => {
    const [inlinePicker] = props.renderContainer.mock.lastCall;

    expect(inlinePicker.props).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
    });
  });

  test('reports a change through onChange and not onSelect', () => {
    screen.root.props.onChange({ type: 'set' }, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(props.onSelect).not.toHaveBeenCalled();
  });
});
