import RNDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createI18n} from '../../src/i18n/createI18n';
import {AndroidDateTimePicker} from '../../src/services/native/dateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from '../../src/services/native/dateTimePicker/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)},
}));

const MINIMUM_DATE = new Date('2027-02-08T10:00:00Z');
const INITIAL_DATE = new Date('2027-02-08T12:00:00Z');
const SELECTED_DATE = new Date('2027-02-09T18:30:00Z');
const MAXIMUM_DATE = new Date('2027-02-10T10:00:00Z');

function createProps() {
  return {
    value: INITIAL_DATE,
    minimumDate: MINIMUM_DATE,
    maximumDate: MAXIMUM_DATE,
    language: 'tr',
    confirmLabel: 'Tamam',
    cancelLabel: 'Vazgeç',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  function renderPicker() {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);
    return props;
  }

  function getOpenDialog() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  function confirmBothDialogs(date) {
    getOpenDialog().onValueChange({}, date);
    getOpenDialog().onValueChange({}, date);
  }

  it('opens a date dialog with the range and the labels', () => {
    renderPicker();

    expect(getOpenDialog()).toMatchObject({
      mode: 'date',
      value: INITIAL_DATE,
      minimumDate: MINIMUM_DATE,
      maximumDate: MAXIMUM_DATE,
      positiveButton: {label: 'Tamam'},
      negativeButton: {label: 'Vazgeç'},
    });
  });

  it('opens a time dialog on the selected day', () => {
    renderPicker();

    getOpenDialog().onValueChange({}, SELECTED_DATE);

    expect(getOpenDialog()).toMatchObject({mode: 'time', value: SELECTED_DATE});
  });

  it.each([
    [SELECTED_DATE, SELECTED_DATE],
    [new Date('2027-02-08T09:00:00Z'), MINIMUM_DATE],
    [new Date('2027-02-10T11:00:00Z'), MAXIMUM_DATE],
  ])('confirms %j as %j', (date, expected) => {
    const {onConfirm} = renderPicker();

    confirmBothDialogs(date);

    expect(onConfirm.mock.calls).toEqual([[expected]]);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
    const {onCancel} = renderPicker();

    getOpenDialog()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog on a re-render', () => {
    renderPicker();

    screen.rerender(<AndroidDateTimePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('calls the onConfirm of the latest render', () => {
    renderPicker();
    const latestProps = createProps();
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);

    confirmBothDialogs(SELECTED_DATE);

    expect(latestProps.onConfirm).toHaveBeenCalled();
  });

  it('dismisses both dialogs on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([
      ['date'],
      ['time'],
    ]);
  });
});

describe('IosDateTimePicker', () => {
  function renderPicker(overrides = {}) {
    const props = {...createProps(), ...overrides};
    render(
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 34, left: 0}}>
        <I18nextProvider i18n={createI18n('tr')}>
          <IosDateTimePicker {...props} />
        </I18nextProvider>
      </SafeAreaInsetsContext>,
    );
    return props;
  }

  it("shows a combined picker in the app's language", () => {
    renderPicker();

    expect(RNDateTimePicker.mock.lastCall[0]).toMatchObject({
      mode: 'datetime',
      locale: 'tr',
      minimumDate: MINIMUM_DATE,
      maximumDate: MAXIMUM_DATE,
    });
  });

  it('confirms the selected date', () => {
    const {onConfirm} = renderPicker();
    const [{onValueChange}] = RNDateTimePicker.mock.lastCall;
    act(() => onValueChange({}, SELECTED_DATE));

    fireEvent.press(screen.getByText('Tamam'));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('confirms the displayed date when the initial value is out of range', () => {
    const {onConfirm} = renderPicker({value: new Date('2027-01-01T00:00:00Z')});

    fireEvent.press(screen.getByText('Tamam'));

    expect(onConfirm).toHaveBeenCalledWith(MINIMUM_DATE);
  });

  it('cancels from its button', () => {
    const {onCancel} = renderPicker();

    fireEvent.press(screen.getByText('Vazgeç'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
