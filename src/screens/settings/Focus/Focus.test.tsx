import {
  enterText,
  findText,
  pressButton,
  renderAccountScreen,
} from '../../../../dev/testing/app/account';
import {answerFunctionCalls} from '../../../../dev/testing/app/answerFunctionCalls';
import {Focus} from './Focus';

test('an edited focus is screened', async () => {
  answerFunctionCalls({
    result: {verdict: 'refuse', safetyCategory: 'minor', affirmations: []},
  });
  await renderAccountScreen('Focus', Focus);

  await enterText('Your focus', 'A session for my eight-year-old.');
  await pressButton('Save');

  expect(await findText('Sotto is for adults')).toBeOnTheScreen();
});
