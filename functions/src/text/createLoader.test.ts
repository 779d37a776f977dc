import {expect, test, vi} from 'vitest';

import {createLoader} from './createLoader';

test('concurrent calls share one load', async () => {
  const load = vi.fn().mockResolvedValue('model');
  const loadModel = createLoader(load);

  await Promise.all([loadModel(), loadModel()]);

  expect(load).toHaveBeenCalledOnce();
});

test('a call after a failed load loads again', async () => {
  const loadModel = createLoader(
    vi
      .fn()
      .mockRejectedValueOnce(new Error('EMFILE'))
      .mockResolvedValue('model'),
  );
  await expect(loadModel()).rejects.toThrow('EMFILE');

  expect(await loadModel()).toBe('model');
});
