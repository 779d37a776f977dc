import {fireEvent, render, screen} from '@testing-library/react-native';

import {CodeInput} from './CodeInput';

function changeCode(value: string, text: string) {
  const handlers = {onChangeText: jest.fn(), onComplete: jest.fn()};
  render(<CodeInput label="Code" value={value} {...handlers} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

test.each(['123456', '123 456', ' 123-456\n', 'Your code is 123456.'])(
  'pasting %j completes the code',
  text => {
    expect(changeCode('', text).onComplete).toHaveBeenCalledWith('123456');
  },
);

test('a pasted code replaces the digits already there', () => {
  expect(
    changeCode('999999', '999999123 456').onChangeText,
  ).toHaveBeenCalledWith('123456');
});

test('five digits do not complete the code', () => {
  expect(changeCode('1234', '12345').onComplete).not.toHaveBeenCalled();
});

test('a seventh digit does not complete the code again', () => {
  expect(changeCode('123456', '1234567').onComplete).not.toHaveBeenCalled();
});
