import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {SAMPLE_TRANSCRIPT} from '../../../../dev/fakes/createFakeTranscriber';
import {
  createTestServices,
  type TestServices,
} from '../../../../dev/testing/app/createTestServices';
import {enterText} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {Composer} from './Composer';

function ComposerScreen() {
  const [text, setText] = useState('');
  return (
    <Composer
      text={text}
      canSend
      onChangeText={setText}
      onTranscript={setText}
      onSend={jest.fn()}
      onDictationStart={jest.fn()}
    />
  );
}

async function renderComposer(services = createTestServices()) {
  await renderRoute('Guide', ComposerScreen, {services});
  return services;
}

function fireTalkEvent(eventName: string, nativeEvent = {}) {
  return act(async () => {
    fireEvent(
      screen.getByRole('button', {name: /Talk|Finish recording/}),
      eventName,
      {nativeEvent},
    );
  });
}

async function holdTalkButton({recorder}: TestServices, durationSec = 2) {
  await fireTalkEvent('responderGrant', {pageX: 340, timestamp: 0});
  await act(async () => recorder.emitProgress(durationSec));
}

function releaseTalkButton() {
  return fireTalkEvent('responderRelease', {timestamp: 2000});
}

test('releasing the talk button puts the transcript in the field', async () => {
  await holdTalkButton(await renderComposer());

  await releaseTalkButton();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    SAMPLE_TRANSCRIPT,
  );
});

test('sliding left discards the recording', async () => {
  await holdTalkButton(await renderComposer());

  await fireTalkEvent('responderMove', {pageX: 200});
  await releaseTalkButton();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('a screen reader starts and finishes a recording without holding', async () => {
  const {recorder} = await renderComposer();

  await fireTalkEvent('accessibilityAction');
  await act(async () => recorder.emitProgress(2));
  await fireTalkEvent('accessibilityAction');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    SAMPLE_TRANSCRIPT,
  );
});

test('a recording ends by itself at 60 seconds', async () => {
  await holdTalkButton(await renderComposer(), 60);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    SAMPLE_TRANSCRIPT,
  );
});

test('silence is reported', async () => {
  const services = await renderComposer();
  services.transcriber.transcript.setValue('');

  await holdTalkButton(services);
  await releaseTalkButton();

  expect(await screen.findByText(/didn’t catch that/)).toBeOnTheScreen();
});

test('a denied microphone is explained', async () => {
  const services = createTestServices();
  services.settings.permissions.microphone.setValue('denied');
  await renderComposer(services);

  await fireTalkEvent('accessibilityAction');

  expect(await screen.findByText(/microphone is off/)).toBeOnTheScreen();
});

test('a phone with no recognizer records nothing and says why', async () => {
  const services = createTestServices();
  services.transcriber.status.setValue('unsupported');
  await renderComposer(services);

  await fireTalkEvent('accessibilityAction');

  expect(
    await screen.findByText(/can’t turn speech into text/),
  ).toBeOnTheScreen();
  expect(services.recorder.isRecording).toBe(false);
});

test('a message over the limit cannot be sent', async () => {
  await renderComposer();

  await enterText('Message', 'a'.repeat(2001));

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});
