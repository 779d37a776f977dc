import {AppError} from '@sotto/domain/errors';
import {screen} from '@testing-library/react-native';

import {
  createCapsule,
  TEST_CAPSULE_KEY,
} from '../../../../dev/testing/app/capsuleFixtures';
import {
  createTestServices,
  type TestServices,
} from '../../../../dev/testing/app/createTestServices';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {NotificationSync} from '../../../components/features/reminders/NotificationSync';
import {decryptBody} from '../../../services/capsules/bodyCipher';
import {CapsuleEditor} from './CapsuleEditor';

const BODY = 'I hope you slept well.';
const SERVER_ERROR = new AppError('internal', 'Internal error');

let services: TestServices;
let sealCapsule: jest.Mock;

function openEditor() {
  return renderRoute('CapsuleEditor', CapsuleEditor, {
    background: <NotificationSync />,
    services,
    status: 'active',
  });
}

async function restartApp() {
  await screen.unmountAsync();
  await openEditor();
}

async function writeLetter(body = BODY) {
  await enterText('Title', 'For tomorrow');
  await enterText('Your letter', body);
  await pressControl('radio', 'Tomorrow');
}

async function sealLetter() {
  await pressButton('Seal letter');
  await pressButton('Seal it');
}

function listSentIds() {
  return sealCapsule.mock.calls.map(([request]) => request.capsuleId);
}

beforeEach(async () => {
  services = createTestServices();
  sealCapsule = jest.fn(() => createCapsule());
  serveFunctions({
    sealCapsule,
    getCapsuleKey: () => TEST_CAPSULE_KEY,
    registerPushDevice: () => ({}),
  });
  await openEditor();
});

test('a draft survives a restart', async () => {
  await writeLetter();

  await restartApp();

  expect(screen.getByLabelText('Your letter')).toHaveDisplayValue(BODY);
});

test('the body leaves the device only as ciphertext', async () => {
  await writeLetter();

  await sealLetter();

  const [request] = sealCapsule.mock.lastCall;
  expect(JSON.stringify(request)).not.toContain(BODY);
  expect(
    decryptBody(request.encryptedBody, request.capsuleId, TEST_CAPSULE_KEY),
  ).toBe(BODY);
});

test('sealing schedules the notification for 09:00', async () => {
  await writeLetter();

  await sealLetter();

  expect(services.push.state.getValue().scheduled).toMatchObject([
    {timeMs: Date.parse('2027-03-11T09:00Z')},
  ]);
});

test('sealing removes the draft', async () => {
  await writeLetter();
  await sealLetter();

  await restartApp();

  expect(screen.getByLabelText('Your letter')).toHaveDisplayValue('');
});

test('a retry after a failure and a restart repeats the capsuleId', async () => {
  sealCapsule.mockReturnValueOnce(SERVER_ERROR);
  await writeLetter();
  await sealLetter();
  await restartApp();

  await sealLetter();

  const [firstId, secondId] = listSentIds();
  expect(secondId).toBe(firstId);
});

test('an edit after a failure gets a new capsuleId', async () => {
  sealCapsule.mockReturnValueOnce(SERVER_ERROR);
  await writeLetter();
  await sealLetter();
  await restartApp();

  await writeLetter('A different text.');
  await sealLetter();

  expect(new Set(listSentIds()).size).toBe(2);
});

test('a letter of 10,001 characters is kept, with the limit named', async () => {
  const body = '🌙'.repeat(10_001);
  await writeLetter(body);

  await pressButton('Seal letter');

  expect(
    screen.getByText('Keep this to 10,000 characters or fewer.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Your letter')).toHaveProp('value', body);
});

test('a draft whose date has come asks for a later one', async () => {
  await writeLetter();
  services.settings.nowMs.setValue(Date.parse('2027-03-11T12:00Z'));
  await restartApp();

  await pressButton('Seal letter');

  expect(screen.getByText('Choose tomorrow or a later day.')).toBeOnTheScreen();
});
