import type {Capsule} from '@sotto/domain/capsules';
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
import {pressButton} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {encryptBody} from '../../../services/capsules/bodyCipher';
import {openCapsule} from '../../../services/capsules/openCapsule';
import {capsulesSlice} from '../../../store/capsules/capsulesSlice';
import {Capsule as CapsuleScreen} from './Capsule';

const BODY = 'I hope you slept well.';

let services: TestServices;

function serveOpening(result: object) {
  serveFunctions({
    getCapsuleKey: () => TEST_CAPSULE_KEY,
    openCapsule: () => result,
  });
}

function showCapsule(status: Capsule['status']) {
  return renderRoute('Capsule', CapsuleScreen, {
    params: {capsuleId: 'first'},
    services,
    actions: [capsulesSlice.actions.upsertCapsule(createCapsule({status}))],
  });
}

beforeEach(() => {
  services = createTestServices();
});

test('with the device clock set ahead, the capsule stays sealed', async () => {
  serveOpening(new AppError('capsule-sealed', 'capsuleId=first is sealed'));
  services.settings.nowMs.setValue(Date.parse('2030-01-01'));
  await showCapsule('sealed');

  await pressButton('Break the seal');

  expect(await screen.findByText(/still sealed/)).toBeOnTheScreen();
});

test('a body that fails the integrity check shows the reason', async () => {
  serveOpening(encryptBody(BODY, 'second', TEST_CAPSULE_KEY));
  await showCapsule('delivered');

  await pressButton('Break the seal');

  expect(await screen.findByText(/integrity check/)).toBeOnTheScreen();
});

test('an opened capsule can be reread offline', async () => {
  serveOpening(encryptBody(BODY, 'first', TEST_CAPSULE_KEY));
  await openCapsule(services, 'first');
  services.settings.network.setValue('offline');

  await showCapsule('opened');

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});
