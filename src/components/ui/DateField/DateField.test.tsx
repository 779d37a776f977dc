import {fireEvent, render, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import type {DateTimePickerProps, Views} from '../../../device/views';
import {DeviceServicesContext} from '../../../hooks/useDeviceServices';
import {DateField} from './DateField';

function FakePicker({value, onChange}: DateTimePickerProps) {
  return <TextInput testID="picker" value={value} onChangeText={onChange} />;
}

function openPicker(pickerPresentation: Views['pickerPresentation']) {
  const services = createTestServices();
  const views = {
    ...services.views,
    DateTimePicker: FakePicker,
    pickerPresentation,
  };
  const onChange = jest.fn();
  render(
    <DeviceServicesContext value={{...services, views}}>
      <DateField
        label="Date of birth"
        value={null}
        initialDate="1995-01-01"
        onChange={onChange}
      />
    </DeviceServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Date of birth'}));
  return onChange;
}

test('Done confirms the date chosen in an inline picker', () => {
  const onChange = openPicker('inline');

  fireEvent.changeText(screen.getByTestId('picker'), '1990-04-12');
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onChange.mock.calls).toEqual([['1990-04-12']]);
});

test('Done confirms initialDate when the picker is unchanged', () => {
  const onChange = openPicker('inline');

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onChange).toHaveBeenCalledWith('1995-01-01');
});

test('dismissing an inline picker discards the chosen date', () => {
  const onChange = openPicker('inline');

  fireEvent.changeText(screen.getByTestId('picker'), '1990-04-12');
  fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));

  expect(onChange).not.toHaveBeenCalled();
});

test('a dialog picker confirms without Done', () => {
  const onChange = openPicker('dialog');

  fireEvent.changeText(screen.getByTestId('picker'), '1990-04-12');

  expect(onChange).toHaveBeenCalledWith('1990-04-12');
});
