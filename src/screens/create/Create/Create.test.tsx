import {AppError} from '@sotto/domain/errors';
import type {IntentionAnalysis} from '@sotto/domain/writing';
import {act, screen, waitFor} from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressControl,
} from '../../../../dev/testing/app/interactions';
import {createEntitlementAction} from '../../../../dev/testing/app/renderInAccount';
import {
  renderRoute,
  type RouteOptions,
} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {CrisisHelp} from '../../safety/CrisisHelp';
import {Create} from './Create';

const INTENTION = 'Work has been a lot lately.';
const ANALYSIS: IntentionAnalysis = {
  verdict: 'allow',
  safetyCategory: null,
  themes: [
    {themeId: 'career', style: 'visualization'},
    {themeId: 'sleep', style: 'sleep'},
  ],
  needsGoal: true,
  mentionsAbuse: false,
};
const REFUSAL = {...ANALYSIS, verdict: 'refuse', safetyCategory: 'self_harm'};

const analyzeIntention = jest.fn();
const generateScript = jest.fn();

beforeEach(() => {
  analyzeIntention.mockReset().mockReturnValue(ANALYSIS);
  generateScript.mockReset().mockReturnValue({});
  serveFunctions({analyzeIntention, generateScript});
});

function renderCreate(options?: RouteOptions) {
  return renderRoute('Create', Create, options);
}

async function submitIntention(text = INTENTION) {
  await pressButton('Continue');
  await enterText('Your intention', text);
  await pressButton('Continue');
}

test('a short intention gets an inline message and no call', async () => {
  await renderCreate();

  await submitIntention('Calm');

  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  expect(analyzeIntention).not.toHaveBeenCalled();
});

test('the intention survives a restart', async () => {
  const {services} = await renderCreate();
  await pressButton('Continue');
  await enterText('Your intention', INTENTION);

  await screen.unmountAsync();
  await renderCreate({services});
  await pressButton('Continue');

  expect(screen.getByDisplayValue(INTENTION)).toBeOnTheScreen();
});

test('the corrected theme, its style and the goal are sent', async () => {
  await renderCreate();
  await submitIntention();

  await pressControl('radio', 'Sleep');
  await enterText('I want to…', 'switch off');
  await pressButton('That’s right');
  await pressButton('Write my script');

  expect(generateScript.mock.calls[0][0].settings).toMatchObject({
    themeId: 'sleep',
    goal: 'switch off',
    format: {modality: 'meditation', style: 'sleep', ending: null},
  });
});

test('a mention of abuse leads to the abuse helplines', async () => {
  analyzeIntention.mockReturnValue({...ANALYSIS, mentionsAbuse: true});
  const {services} = await renderCreate({screens: {CrisisHelp}});
  await act(async () => services.settings.timezone.setValue('Europe/London'));
  await submitIntention('My partner hits me and I can’t sleep.');

  await pressButton('See who can help');

  expect(screen.getByText('Call 0808 2000 247')).toBeOnTheScreen();
});

test('the cost follows the length', async () => {
  await renderCreate();
  await pressControl('radio', /^Subliminal/);
  await submitIntention();
  await pressButton('That’s right');

  await pressControl('radio', '60 minutes');

  expect(screen.getByText('60 min · 12 credits')).toBeOnTheScreen();
});

test('a retry after a failure reuses its sessionId', async () => {
  generateScript.mockReturnValueOnce(new AppError('internal', 'Test'));
  await renderCreate();
  await submitIntention();
  await pressButton('That’s right');
  await pressButton('Write my script');
  await screen.findByText(/Something went wrong/);

  await pressButton('Write my script');

  const [[firstRequest], [secondRequest]] = generateScript.mock.calls;
  expect(secondRequest.sessionId).toBe(firstRequest.sessionId);
});

test('a refusal keeps the text and does not advance', async () => {
  analyzeIntention.mockReturnValue(REFUSAL);
  await renderCreate();
  await submitIntention();

  await pressButton('Change my words');

  expect(screen.getByDisplayValue(INTENTION)).toBeOnTheScreen();
  expect(screen.queryByText('That’s right')).toBeNull();
});

test('the goal completion is screened too', async () => {
  analyzeIntention.mockReturnValueOnce(ANALYSIS).mockReturnValueOnce(REFUSAL);
  await renderCreate();
  await submitIntention();

  await enterText('I want to…', 'hurt myself');
  await pressButton('That’s right');

  expect(await screen.findByText(/You deserve real support/)).toBeOnTheScreen();
});

test('system back returns one step', async () => {
  const {navigation} = await renderCreate();
  await pressButton('Continue');

  await act(async () => navigation.goBack());

  expect(screen.getByText('What kind of session today?')).toBeOnTheScreen();
});

test('going offline disables Continue', async () => {
  const {services} = await renderCreate();

  await act(async () => services.settings.network.setValue('offline'));

  await waitFor(() =>
    expect(
      screen.getByRole('button', {name: 'Reconnect to continue'}),
    ).toBeDisabled(),
  );
});

test('an expired member sees the lock in place of the steps', async () => {
  await renderCreate({status: 'expired'});

  expect(screen.getByText(/With a membership/)).toBeOnTheScreen();
  expect(screen.queryByText('Continue')).toBeNull();
});

test('back closes the screen when the membership has ended on a later step', async () => {
  const {store, navigation} = await renderCreate();
  await pressButton('Continue');
  await act(async () => store.dispatch(createEntitlementAction('expired')));

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});
