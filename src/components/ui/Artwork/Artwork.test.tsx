import {render, screen} from '@testing-library/react-native';
import {LinearGradient} from 'react-native-svg';

import {Artwork} from './Artwork';

test('two copies of one artwork share no gradient id', () => {
  render(
    <>
      <Artwork modality="eft" seed="a" />
      <Artwork modality="eft" seed="a" />
    </>,
  );

  const gradientIds = screen
    .UNSAFE_getAllByType(LinearGradient)
    .map(gradient => gradient.props.id);

  expect(new Set(gradientIds).size).toBe(gradientIds.length);
});
