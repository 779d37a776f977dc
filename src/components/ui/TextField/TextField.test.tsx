import {render, screen, userEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {colors} from '../../../theme';
import {TextField} from './TextField';

test('the counter counts an emoji as one character', () => {
  render(<TextField label="Title" value="Hi 🌙" maxCharacters={80} />);

  expect(screen.getByText('4 / 80')).toBeOnTheScreen();
});

test('the counter takes the error colour above maxCharacters', () => {
  render(<TextField label="Title" value="abcd" maxCharacters={3} />);

  expect(screen.getByText('4 / 3')).toHaveStyle({color: colors.error});
});

test('text above maxCharacters is not truncated', async () => {
  const onChangeText = jest.fn();
  render(
    <TextField
      label="Title"
      value="abc"
      maxCharacters={3}
      onChangeText={onChangeText}
    />,
  );

  await userEvent.type(screen.getByLabelText('Title'), 'd');

  expect(onChangeText).toHaveBeenCalledWith('abcd');
});

test('an error is announced to the screen reader', () => {
  render(<TextField label="Title" value="" error="Write a title." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Write a title.',
  );
});
