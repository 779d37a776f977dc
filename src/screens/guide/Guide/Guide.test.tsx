import {AppError} from '@sotto/domain/errors';
import {act, screen} from '@testing-library/react-native';

import {
  enterText,
  flushPromises,
  pressButton,
} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {Guide} from './Guide';

const FIRST_TEXT = 'I worry about money';

/** Sends a message, opens a new conversation and types in it. The returned function answers the first call. */
async function switchConversationDuringCall() {
  const resolvers: ((response: object) => void)[] = [];
  serveFunctions({
    guideTurn: () => new Promise(resolve => resolvers.push(resolve)),
  });
  const {navigation} = await renderRoute('Guide', Guide);
  await enterText('Message', FIRST_TEXT);
  await pressButton('Send');
  await act(async () =>
    navigation.navigate('Guide', {conversationId: 'second'}),
  );
  await enterText('Message', 'I can’t sleep');

  return (response: object) =>
    act(async () => {
      resolvers[0](response);
      await flushPromises();
    });
}

test('Send is disabled while another conversation’s message is in flight', async () => {
  await switchConversationDuringCall();

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('another conversation’s accepted message does not return to the composer', async () => {
  const answerFirstCall = await switchConversationDuringCall();
  await answerFirstCall({replyId: 'reply'});

  await pressButton('Send');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('another conversation’s failed message returns to the composer', async () => {
  const answerFirstCall = await switchConversationDuringCall();
  await answerFirstCall(new AppError('timeout', 'Test'));

  await pressButton('Send');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(FIRST_TEXT);
});

test('Talk takes the position of Send only after a double tap has passed', async () => {
  await renderRoute('Guide', Guide);
  await enterText('Message', FIRST_TEXT);

  await pressButton('Send');

  expect(screen.queryByRole('button', {name: 'Talk'})).toBeNull();
  expect(await screen.findByRole('button', {name: 'Talk'})).toBeOnTheScreen();
});
