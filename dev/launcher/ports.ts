import {once} from 'node:events';
import {createServer} from 'node:net';

import {
  DEFAULT_BASE_PORT,
  getPorts,
  LOOPBACK_HOST,
  type Ports,
} from '../environment';

const BASE_PORT = Number(process.env.SOTTO_BASE_PORT ?? DEFAULT_BASE_PORT);

// Tests have their own ports, so they can run beside `npm run dev`.
export const DEV_PORTS = getPorts(BASE_PORT);
export const BROWSER_TEST_PORTS = getPorts(BASE_PORT + 20);
export const EMULATOR_TEST_PORTS = getPorts(BASE_PORT + 40);

async function assertPortFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set SOTTO_BASE_PORT.`,
    );
  }
  await once(server.close(), 'close');
}

export async function assertPortsFree(ports: Ports): Promise<void> {
  for (const port of Object.values(ports)) {
    await assertPortFree(port);
  }
}
