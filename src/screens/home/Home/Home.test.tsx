import {screen} from '@testing-library/react-native';

import {createEnrollAction} from '../../../../dev/testing/app/createEnrollAction';
import {renderInAccount} from '../../../../dev/testing/app/renderInAccount';
import {Home} from './Home';

const TASK_TEXT = 'Day 13 · Foundation';
const RESET_TEXT = 'Always free';
const REFLECTION_TEXT = 'Evening reflection';

test.each([
  ['trial', [TASK_TEXT, REFLECTION_TEXT]],
  ['active', [TASK_TEXT, REFLECTION_TEXT]],
  ['grace', [TASK_TEXT, REFLECTION_TEXT]],
  ['expired', [RESET_TEXT, REFLECTION_TEXT]],
  ['none', [RESET_TEXT]],
] as const)('with status %s, Home offers %j', async (status, expected) => {
  await renderInAccount(<Home />, {status, actions: [createEnrollAction(13)]});

  expect(
    [TASK_TEXT, RESET_TEXT, REFLECTION_TEXT].filter(text =>
      screen.queryByText(text),
    ),
  ).toEqual(expected);
});
