import {act, renderAsync} from '@testing-library/react-native';
import {useEffect} from 'react';
import {Dimensions} from 'react-native';

import {Footer} from './Footer';

function setFontScale(fontScale: number) {
  return act(async () =>
    Dimensions.set({window: {...Dimensions.get('window'), fontScale}}),
  );
}

function UnmountObserver({onUnmount}: {onUnmount: () => void}) {
  useEffect(() => onUnmount, [onUnmount]);
  return null;
}

test('a change to large text keeps the children mounted', async () => {
  const onUnmount = jest.fn();
  await setFontScale(1);
  await renderAsync(
    <Footer>
      <UnmountObserver onUnmount={onUnmount} />
    </Footer>,
  );

  await setFontScale(2);

  expect(onUnmount).not.toHaveBeenCalled();
});
