import type {SafetyResult} from '@sotto/domain/safety';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createTestServices} from '../../../../../dev/testing/app/createTestServices';
import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {SafetyModal} from './SafetyModal';

const SELF_HARM_REFUSAL = {
  verdict: 'refuse',
  safetyCategory: 'self_harm',
} as const;

async function renderModal(result: SafetyResult, timezone = 'UTC') {
  const services = createTestServices();
  services.settings.timezone.setValue(timezone);
  await renderInAccount(
    <SafetyModal result={result} onEdit={jest.fn()} onContinue={jest.fn()} />,
    {services},
  );
}

test.each([
  ['America/Toronto', 'Call 988', 'tel:988'],
  ['America/Indiana/Knox', 'Call 911', 'tel:911'],
  ['Europe/Dublin', 'Call 116 123', 'tel:116123'],
  ['Australia/Perth', 'Call 13 11 14', 'tel:131114'],
  ['Pacific/Auckland', 'Call 1737', 'tel:1737'],
  ['America/Sao_Paulo', 'findahelpline.com', 'https://findahelpline.com'],
])('in %s, "%s" opens %s', async (timezone, text, expectedUrl) => {
  await renderModal(SELF_HARM_REFUSAL, timezone);

  await fireEventAsync.press(screen.getByText(text));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a device that cannot call says so', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
  await renderModal(SELF_HARM_REFUSAL, 'Europe/London');

  await fireEventAsync.press(screen.getByText('Call 999'));

  expect(screen.getByText(/couldn’t open that/)).toBeOnTheScreen();
});

test('the region can be corrected', async () => {
  await renderModal(SELF_HARM_REFUSAL);

  await fireEventAsync.press(screen.getByText('Region'));
  await fireEventAsync.press(screen.getByText('New Zealand'));

  expect(screen.getByText('Call 1737')).toBeOnTheScreen();
});

test('a refusal cannot be continued', async () => {
  await renderModal(SELF_HARM_REFUSAL);

  expect(screen.queryByRole('button', {name: /continue/i})).toBeNull();
});

test('a medical refusal shows no crisis lines', async () => {
  await renderModal({verdict: 'refuse', safetyCategory: 'medical_claim'});

  expect(screen.getByText('Sotto can’t treat a condition')).toBeOnTheScreen();
  expect(screen.queryByText('Region')).toBeNull();
});

test('a language refusal shows crisis lines', async () => {
  await renderModal(
    {verdict: 'refuse', safetyCategory: 'language'},
    'Europe/London',
  );

  expect(screen.getByText('Call 116 123')).toBeOnTheScreen();
});
