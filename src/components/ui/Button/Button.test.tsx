import {render, screen, userEvent} from '@testing-library/react-native';

import {Button} from './Button';

test.each([
  [{}, 1],
  [{isLoading: true}, 0],
  [{isDisabled: true}, 0],
])(
  'a press with props %j calls onPress %i times',
  async (props, expectedCallCount) => {
    const onPress = jest.fn();
    render(<Button label="Approve" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', {name: 'Approve'}));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
