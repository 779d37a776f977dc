import '@shopify/flash-list/jestSetup';

import {AppError} from '@sotto/domain/errors';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {Session} from '@sotto/domain/sessions';
import {screen, waitFor} from '@testing-library/react-native';

import {
  SAMPLE_INTENTION,
  SAMPLE_SCRIPTS,
} from '../../../../dev/seed/sampleScripts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../../dev/testing/app/interactions';
import {
  renderRoute,
  type RouteOptions,
} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {ScriptEditor} from './ScriptEditor';

const SESSION: Session = {
  id: 'draft',
  title: 'Speaking up',
  intention: SAMPLE_INTENTION,
  themeId: 'social',
  modality: 'meditation',
  style: 'calm',
  ending: null,
  voiceId: 'wren',
  musicId: null,
  lengthMin: 20,
  isPersonalized: true,
  status: 'draft',
  attemptNumber: 0,
  renderProgress: 0,
  audioPath: null,
  durationSec: null,
  creditCost: 4,
  source: 'create',
  ratingBefore: null,
  ratingAfter: null,
  createdAt: 0,
};
const EDITED_TEXT = 'I have all the time I need.';

type EditorOptions = RouteOptions & {
  session?: Session;
  script?: ScriptLine[];
};

function renderEditor({
  session = SESSION,
  script = SAMPLE_SCRIPTS.meditation,
  ...options
}: EditorOptions = {}) {
  const draftScript = {
    script,
    timing: null,
    generationId: 'first',
    passageIds: [],
    goal: null,
    isEdited: false,
  };
  return renderRoute(
    'ScriptReview',
    () => <ScriptEditor session={session} draftScript={draftScript} />,
    options,
  );
}

async function typeInSecondLine(text: string) {
  await pressButton(/^Line 2:/);
  await enterText('Line 2', text);
}

async function editSecondLine(text: string) {
  await typeInSecondLine(text);
  await pressButton('Done');
}

test('a finished edit survives a restart', async () => {
  const {services} = await renderEditor();
  await editSecondLine(EDITED_TEXT);

  await screen.unmountAsync();
  await renderEditor({services});

  expect(await screen.findByText(EDITED_TEXT)).toBeOnTheScreen();
});

test('Approve takes the position of Done only after a double tap has passed', async () => {
  await renderEditor();
  await pressButton(/^Line 1:/);

  await pressButton('Done');

  expect(screen.queryByText(/^Approve/)).toBeNull();
  expect(await screen.findByText(/^Approve/)).toBeOnTheScreen();
});

test('a half-typed line survives a restart', async () => {
  const {services} = await renderEditor();
  await typeInSecondLine('I have all');

  await screen.unmountAsync();
  await renderEditor({services});

  expect(await screen.findByDisplayValue('I have all')).toBeOnTheScreen();
});

test('leaving sends the edits to the server', async () => {
  const updateDraft = jest.fn().mockReturnValue({});
  serveFunctions({updateDraft});
  await renderEditor();
  await typeInSecondLine(EDITED_TEXT);

  await pressButton('Back');

  await waitFor(() => expect(updateDraft).toHaveBeenCalled());
  expect(updateDraft.mock.calls[0][0].script[1].line).toBe(EDITED_TEXT);
});

test('Undo restores a deleted line', async () => {
  await renderEditor();
  await pressButton(/^Line 2:/);
  await pressButton('Delete line 2');
  expect(screen.queryByText(/Nothing needs an answer/)).toBeNull();

  await pressButton('Undo');

  expect(
    screen.getByLabelText(/^Line 2: Nothing needs an answer/),
  ).toBeOnTheScreen();
});

test('regenerating an edited script asks first', async () => {
  const generateScript = jest.fn();
  serveFunctions({generateScript});
  await renderEditor();
  await editSecondLine(EDITED_TEXT);

  await pressButton('Write a new script');

  expect(await screen.findByText(/your edits will be lost/)).toBeOnTheScreen();
  expect(generateScript).not.toHaveBeenCalled();
});

test('a failed regeneration keeps the edits and gives the reason', async () => {
  serveFunctions({
    generateScript: () =>
      new AppError('rate-limited', 'Test', {retryAfterSec: 120}),
  });
  await renderEditor();
  await editSecondLine(EDITED_TEXT);

  await pressButton('Write a new script');
  await pressButton('Discard edits and rewrite');

  expect(await screen.findByText(/Try again in 2 minutes/)).toBeOnTheScreen();
  expect(screen.getByText(EDITED_TEXT)).toBeOnTheScreen();
});

test('another length regenerates the script at that length', async () => {
  const generateScript = jest.fn().mockReturnValue({});
  serveFunctions({generateScript});
  await renderEditor();

  await pressButton('Script options');
  await pressButton('Change the length');
  await pressControl('radio', '10 minutes · 2 credits');

  await screen.findByText('Here’s a new script');
  expect(generateScript).toHaveBeenCalledWith(
    expect.objectContaining({kind: 'regenerate', lengthMin: 10}),
  );
});

test('an unspeakable line disables Approve', async () => {
  await renderEditor();

  await editSecondLine('🌙');

  expect(
    await screen.findByRole('button', {name: 'Approve · 4 credits'}),
  ).toBeDisabled();
});

test('answering the check-in for a line approves with isConfirmed', async () => {
  const approveSession = jest.fn(({isConfirmed}) =>
    isConfirmed
      ? {}
      : new AppError('confirmation-required', 'Test', {
          safetyCategory: 'self_harm',
          lineIndex: 1,
        }),
  );
  serveFunctions({approveSession});
  await renderEditor();

  await pressButton('Approve · 4 credits');
  await pressButton('I’m safe, continue');

  await waitFor(() =>
    expect(approveSession).toHaveBeenLastCalledWith(
      expect.objectContaining({isConfirmed: true, attemptNumber: 1}),
    ),
  );
});

test('a refused line opens for editing', async () => {
  serveFunctions({
    approveSession: () =>
      new AppError('content-refused', 'Test', {
        safetyCategory: 'medical_claim',
        lineIndex: 1,
      }),
  });
  await renderEditor();

  await pressButton('Approve · 4 credits');
  await pressButton('Change my words');

  expect(screen.getByDisplayValue(/Nothing needs an answer/)).toBeOnTheScreen();
});

test('an authored-only script is labelled', async () => {
  await renderEditor({session: {...SESSION, isPersonalized: false}});

  expect(screen.getByText('Written from your theme')).toBeOnTheScreen();
});

test('a 600-line script mounts only the lines near the screen', async () => {
  await renderEditor({
    script: Array.from({length: 600}, () => ({line: 'Rest.'})),
  });

  expect((await screen.findAllByText('Rest.')).length).toBeLessThan(50);
});
