import {setTimeout} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';

test('the encoder works when WebAssembly compiles more slowly than the weights load', async () => {
  const instantiate = WebAssembly.instantiate;
  vi.spyOn(WebAssembly, 'instantiate').mockImplementation(
    async (...parameters) => {
      await setTimeout(1000);
      return instantiate(...parameters);
    },
  );
  // The backend starts on import, which therefore follows the spy.
  const {createEncoder} = await import('./createEncoder');

  const encoder = await createEncoder();

  expect(await encoder.embed('I want to sleep.')).toHaveLength(512);
});
