import {createCapsuleNotification} from '@sotto/content/notifications';

import {createTapEmitter} from './createTapEmitter';

const NOTIFICATION = createCapsuleNotification('first', 1000);

test('a tap reported twice is emitted once', () => {
  const taps = createTapEmitter();
  const listener = jest.fn();
  taps.onTap(listener);

  taps.emitTap(NOTIFICATION);
  taps.emitTap({...NOTIFICATION});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a buffered tap is not repeated for the next listener', () => {
  const taps = createTapEmitter();
  const nextListener = jest.fn();
  taps.emitTap(NOTIFICATION);
  const unsubscribe = taps.onTap(jest.fn());
  unsubscribe();

  taps.onTap(nextListener);

  expect(nextListener).not.toHaveBeenCalled();
});
