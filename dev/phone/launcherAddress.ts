import {DEFAULT_BASE_PORT, getPorts, LOOPBACK_HOST} from '../environment';

/** Where the phone reaches `npm run dev`. A physical iPhone needs the Mac's address: see docs/native.md. */
export const LAUNCHER_HOST = LOOPBACK_HOST;
export const LAUNCHER_PORTS = getPorts(DEFAULT_BASE_PORT);
export const LAUNCHER_URL = `http://${LAUNCHER_HOST}:${LAUNCHER_PORTS.preview}`;
