import {AppError} from '@sotto/domain/errors';
import type {CloneFailure, CloneState} from '@sotto/domain/voiceClone';
import {CLONE_VOICE_ID} from '@sotto/domain/voices';
import {act, screen} from '@testing-library/react-native';
import {useSyncExternalStore} from 'react';

import {createDevSetting} from '../../../../dev/fakes/DevSetting';
import {createSessionSummary} from '../../../../dev/testing/app/createSessionSummary';
import {
  createTestServices,
  TEST_NOW_MS,
  type TestServices,
} from '../../../../dev/testing/app/createTestServices';
import {pressButton} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {sessionsSlice} from '../../../store/sessions/sessionsSlice';
import {CloneContent} from './CloneContent';

const serverState = createDevSetting<CloneState | null>(null);
const submitVoiceClone = jest.fn();
const deleteVoiceClone = jest.fn();
let services: TestServices;

beforeEach(() => {
  services = createTestServices();
  serverState.setValue(null);
  serveFunctions({
    submitVoiceClone: submitVoiceClone.mockReset().mockReturnValue({}),
    deleteVoiceClone: deleteVoiceClone.mockReset().mockReturnValue({}),
  });
});

function TestScreen() {
  return (
    <CloneContent
      state={useSyncExternalStore(serverState.onChange, serverState.getValue)}
    />
  );
}

function renderScreen(status: 'trial' | 'expired' = 'trial') {
  return renderRoute('VoiceClone', TestScreen, {services, status});
}

async function recordTake(durationSec = 12, startLabel = 'Start recording') {
  await pressButton(startLabel);
  await act(async () => services.recorder.emitProgress(durationSec));
  await pressButton('Done reading');
}

async function openFirstPrompt() {
  await renderScreen();
  await pressButton('Agree and continue');
}

async function recordAllTakes() {
  for (const nextLabel of [
    'Next passage',
    'Next passage',
    'Review recordings',
  ]) {
    await recordTake();
    await pressButton(nextLabel);
  }
}

async function openReview() {
  await openFirstPrompt();
  await recordAllTakes();
}

/** Returns the submissionId. */
async function sendTakes(): Promise<string> {
  await pressButton('Send recordings');
  await screen.findByRole('button', {name: 'Discard recordings'});
  return submitVoiceClone.mock.lastCall[0].submissionId;
}

async function sendRefusedTakes(failure: CloneFailure) {
  const submissionId = await sendTakes();
  const enrollment = serverState.getValue()?.enrollment ?? null;
  await act(async () =>
    serverState.setValue({
      cloneStatus: enrollment ? 'ready' : 'failed',
      latestSubmission: {submissionId, isPending: false, failure},
      enrollment,
    }),
  );
  return submissionId;
}

function createReadyState(submissionId = 'enrolled'): CloneState {
  return {
    cloneStatus: 'ready',
    latestSubmission: {submissionId, isPending: false, failure: null},
    enrollment: {
      submissionId,
      previewPath: services.files.serveAudio('preview'),
      enrolledAt: TEST_NOW_MS,
    },
  };
}

describe('recording', () => {
  test('a denied microphone disables setup and links to the settings', async () => {
    services.settings.permissions.microphone.setValue('denied');
    const openSettings = jest.spyOn(services.permissions, 'openSettings');
    await renderScreen();

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
    expect(screen.queryByText('Agree and continue')).toBeNull();
  });

  test('a retake that is too short keeps the earlier take', async () => {
    await openFirstPrompt();
    await recordTake();
    services.recorder.content = 'short retake';

    await recordTake(2, 'Retake');

    expect(screen.getByText(/too short/)).toBeOnTheScreen();
    expect([...services.files.contents.values()]).toEqual(['recorded audio']);
  });

  test('setup resumes at the next prompt after a restart', async () => {
    await openFirstPrompt();
    await recordTake();

    await screen.unmountAsync();
    await renderScreen();

    expect(screen.getByText('Passage 2 of 3')).toBeOnTheScreen();
  });

  test('discarding removes the takes', async () => {
    await openReview();

    await pressButton('Discard recordings');
    await pressButton('Discard');

    expect(services.files.contents.size).toBe(0);
  });
});

describe('sending', () => {
  test('is disabled offline', async () => {
    await openReview();

    await act(async () => services.settings.network.setValue('offline'));

    expect(
      screen.getByRole('button', {name: 'Reconnect to send'}),
    ).toBeDisabled();
  });

  test('a retry after a timeout and a restart reuses the submissionId', async () => {
    await openReview();
    submitVoiceClone.mockReturnValueOnce(new AppError('timeout', ''));
    const firstId = await sendTakes();

    await screen.unmountAsync();
    await renderScreen();

    expect(await sendTakes()).toBe(firstId);
  });

  test('a retry after an interrupted enrollment has a new submissionId', async () => {
    await openReview();
    const firstId = await sendRefusedTakes({
      reason: 'interrupted',
      promptIndex: null,
    });

    expect(await sendTakes()).not.toBe(firstId);
  });

  test('an oversized recording is named', async () => {
    await openReview();
    submitVoiceClone.mockReturnValue(
      new AppError('recording-too-large', '', {lineIndex: 2}),
    );

    await sendTakes();

    expect(screen.getByText('Recording 3 was too long')).toBeOnTheScreen();
  });

  test('redoing the refused take is enough to send again', async () => {
    await openReview();
    await sendRefusedTakes({reason: 'silent', promptIndex: 1});

    await pressButton('Redo recording 2');
    await recordTake();
    await pressButton('Review recordings');

    expect(screen.getByText('Ready to send')).toBeOnTheScreen();
  });

  test('the takes leave the phone once the clone is ready', async () => {
    await openReview();
    const submissionId = await sendTakes();

    await act(async () => serverState.setValue(createReadyState(submissionId)));

    expect(services.files.contents.size).toBe(0);
  });

  test('a failed resubmission shows the working clone, and the reason on request', async () => {
    serverState.setValue(createReadyState());
    await renderScreen();
    await pressButton(/^Record again/);
    await pressButton('Agree and continue');
    await recordAllTakes();

    await sendRefusedTakes({reason: 'clipped', promptIndex: 0});

    expect(screen.getByText('Your voice is ready')).toBeOnTheScreen();
    await pressButton('See why');
    expect(screen.getByText('Recording 1 was too loud')).toBeOnTheScreen();
  });
});

test.each([
  ['arrives', {}],
  ['is lost', new AppError('timeout', '')],
])(
  'a deletion whose response %s removes the downloaded preview',
  async (_outcome, response) => {
    serverState.setValue(createReadyState());
    deleteVoiceClone.mockReturnValue(response);
    await renderScreen();
    await pressButton('Play your voice');
    expect([...services.files.contents.values()]).toEqual(['preview']);

    await pressButton('Delete voice clone');
    await pressButton('Delete');
    await act(async () => serverState.setValue(null));

    expect(services.files.contents.size).toBe(0);
  },
);

test('a deletion that timed out can be repeated', async () => {
  serverState.setValue(createReadyState());
  deleteVoiceClone.mockReturnValueOnce(new AppError('timeout', ''));
  await renderScreen();
  await pressButton('Delete voice clone');
  await pressButton('Delete');
  await screen.findByText(/couldn’t reach Sotto/);

  await pressButton('Delete');

  expect(await screen.findByText('Voice clone deleted')).toBeOnTheScreen();
});

describe('after the membership expires', () => {
  test('setup is locked', async () => {
    await renderScreen('expired');

    expect(screen.getByText(/With a membership/)).toBeOnTheScreen();
  });

  test('a clone can be deleted, by default with its sessions', async () => {
    serverState.setValue(createReadyState());
    await renderScreen('expired');

    await pressButton('Delete voice clone');
    await pressButton('Delete');

    await screen.findByText('Voice clone deleted');
    expect(deleteVoiceClone).toHaveBeenCalledWith({shouldDeleteSessions: true});
  });
});

test('deleting the clone with its sessions removes them from the phone', async () => {
  serverState.setValue(createReadyState());
  const {store} = await renderScreen();
  const sessions = [
    createSessionSummary({id: 'stock'}),
    createSessionSummary({id: 'cloned', voiceId: CLONE_VOICE_ID}),
  ];
  await act(async () =>
    store.dispatch(sessionsSlice.actions.setRecentSessions(sessions)),
  );

  await pressButton('Delete voice clone');
  await pressButton('Delete');

  expect(Object.keys(store.getState().sessions.savedSessions)).toEqual([
    'stock',
  ]);
});
