import {screen} from '@testing-library/react-native';

import {enterText, pressButton} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {Focus} from './Focus';

test('an edited focus is screened', async () => {
  serveFunctions({
    draftAffirmations: () => ({
      verdict: 'refuse',
      safetyCategory: 'minor',
      affirmations: [],
    }),
  });
  await renderRoute('Focus', Focus);

  await enterText('Your focus', 'A session for my eight-year-old.');
  await pressButton('Save');

  expect(await screen.findByText('Sotto is for adults')).toBeOnTheScreen();
});
