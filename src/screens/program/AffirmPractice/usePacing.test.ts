import {act, renderHook} from '@testing-library/react-native';

import {motion} from '../../../theme';
import {usePacing} from './usePacing';

function renderPacing() {
  const onFinish = jest.fn();
  return {onFinish, ...renderHook(() => usePacing(2, onFinish))};
}

function advanceCues(cueCount: number) {
  for (let index = 0; index < cueCount; index++) {
    act(() => jest.advanceTimersByTime(motion.breathMs));
  }
}

test('the next line follows two breaths', () => {
  const {result} = renderPacing();

  advanceCues(4);

  expect(result.current).toMatchObject({lineIndex: 1, cue: 'Breathe in'});
});

test('the practice finishes once, after the last line', () => {
  const {onFinish} = renderPacing();

  advanceCues(12);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('a pause holds the line', () => {
  const {result} = renderPacing();

  act(() => result.current.togglePause());
  advanceCues(8);

  expect(result.current.lineIndex).toBe(0);
});
