import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';

import {nativeViews} from './views';

function createPicker(onChange = jest.fn()) {
  return (
    <nativeViews.DateTimePicker
      mode="date"
      value="1990-04-12"
      accessibilityLabel="Your date of birth"
      onChange={onChange}
      onDismiss={() => {}}
    />
  );
}

function getNativeCallbacks() {
  const {onValueChange, onDismiss} =
    screen.UNSAFE_getByType(NativeDateTimePicker).props;
  return {onValueChange, onDismiss};
}

test('the native picker keeps its callbacks when the parent renders again', () => {
  render(createPicker());
  const expectedCallbacks = getNativeCallbacks();

  screen.rerender(createPicker());

  expect(getNativeCallbacks()).toEqual(expectedCallbacks);
});

test('a selected date reaches the latest onChange as a local date', () => {
  const onChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onChange));

  getNativeCallbacks().onValueChange({}, new Date(1985, 0, 31, 23, 59));

  expect(onChange).toHaveBeenCalledWith('1985-01-31');
});
