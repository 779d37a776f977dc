import {render, screen} from '@testing-library/react-native';

import {colors} from '../../../../theme';
import {HighlightedLine} from './HighlightedLine';

test('highlights a phrase that has a straight apostrophe', async () => {
  await render(
    <HighlightedLine
      line="You said I'm enough."
      userPhrases={["I'm enough"]}
    />,
  );

  expect(screen.getByText('I’m enough')).toHaveStyle({color: colors.accent});
});

test('curls an apostrophe that follows a highlight', async () => {
  await render(
    <HighlightedLine
      line="Picture your sister's face."
      userPhrases={['your sister']}
    />,
  );

  expect(screen.getByText('’s face.')).toBeOnTheScreen();
});
