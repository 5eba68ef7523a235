import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker';

import { createNativeDatePickerAdapter } from '../date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const pickedDate = new Date(2027, 3, 13, 15, 0);
const changeEvent = { nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 } };

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const { DatePicker } = createNativeDatePickerAdapter();
  const props: DatePickerProps = {
    mode: 'time',
    value: new Date(2027, 3, 13, 14, 32),
    language: 'en',
    themeName: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  return { DatePicker, props, view: render(<DatePicker {...props} />) };
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const getWheelProps = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];

  it('shows 24-hour wheels in the theme of the app', () => {
    renderPicker('ios');

    expect(getWheelProps()).toMatchObject({ locale: 'en-GB', themeVariant: 'dark' });
  });

  it('reports a turn of the wheels', () => {
    const { props } = renderPicker('ios');

    getWheelProps()?.onValueChange?.(changeEvent, pickedDate);

    expect(props.onChange).toHaveBeenCalledWith(pickedDate);
  });
});

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  it('opens the dialog once, however often it renders', () => {
    const { DatePicker, props, view } = renderPicker('android');

    view.rerender(<DatePicker {...props} value={pickedDate} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked time and closes', () => {
    const { props } = renderPicker('android');

    getDialogOptions()?.onValueChange?.(changeEvent, pickedDate);

    expect(props.onChange).toHaveBeenCalledWith(pickedDate);
    expect(props.onClose).toHaveBeenCalled();
  });

  it('closes without a change when the dialog is cancelled', () => {
    const { props } = renderPicker('android');

    getDialogOptions()?.onDismiss?.();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });

  it('dismisses the dialog when it is unmounted', () => {
    renderPicker('android').view.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
