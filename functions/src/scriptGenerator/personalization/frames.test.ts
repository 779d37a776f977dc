import {FRAMES} from '@sotto/content/frames';
import {expect, test} from 'vitest';

test.each(Object.entries(FRAMES))(
  'the tapping rounds of %s repeat no frame',
  (_type, {tapping}) => {
    const frames = [tapping.problem, tapping.remaining, tapping.choice].flat(2);

    expect(frames).toEqual([...new Set(frames)]);
  },
);
