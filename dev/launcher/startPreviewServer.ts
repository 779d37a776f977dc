import {once} from 'node:events';
import path from 'node:path';

import express from 'express';
import {createConnectMiddleware, loadConfig} from 'metro';

import {PROJECT_ROOT} from '../../tools/projectRoot';
import {LOOPBACK_HOST, type Ports} from '../environment';
import {createDevActionRouter} from './createDevActionRouter';

const PREVIEW_DIRECTORY = path.join(PROJECT_ROOT, 'dev', 'preview');
const BUNDLE_PATH = '/dev/preview/main.bundle?platform=web&dev=true';

interface PreviewServer {
  url: string;
  /** Makes GET /ready succeed, which the browser tests wait for. */
  markReady(): void;
}

async function buildBundle(url: string): Promise<Buffer> {
  const response = await fetch(url + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview failed to build: ${JSON.parse(body).message}`);
  }
  return Buffer.from(body);
}

/** Resolves once the preview's bundle is built. */
export async function startPreviewServer(
  ports: Ports,
  metroOptions: {watch: boolean},
): Promise<PreviewServer> {
  const metroConfig = await loadConfig({
    cwd: PROJECT_ROOT,
    config: path.join(PREVIEW_DIRECTORY, 'metro.config.js'),
  });
  const metro = await createConnectMiddleware(
    {...metroConfig, reporter: {update: () => {}}},
    metroOptions,
  );

  let isReady = false;
  let staticBundle: Buffer | null = null;
  const app = express();
  app.get('/ready', (_request, response) =>
    response.sendStatus(isReady ? 200 : 503),
  );
  app.get('/app.js', (_request, response) =>
    staticBundle
      ? response.type('js').end(staticBundle)
      : response.redirect(BUNDLE_PATH),
  );
  app.use('/actions', createDevActionRouter(ports));
  app.use(
    '/fonts',
    express.static(path.join(PROJECT_ROOT, 'src/assets/fonts')),
  );
  app.use(express.static(path.join(PREVIEW_DIRECTORY, 'public')));
  app.use(metro.middleware);
  await once(app.listen(ports.preview, LOOPBACK_HOST), 'listening');

  const url = `http://${LOOPBACK_HOST}:${ports.preview}`;
  const bundle = await buildBundle(url);
  if (!metroOptions.watch) {
    // Metro serializes the whole bundle again for every request.
    staticBundle = bundle;
  }
  return {
    url,
    markReady() {
      isReady = true;
    },
  };
}
