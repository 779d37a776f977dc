import {readdirSync} from 'node:fs';
import path from 'node:path';

import express, {type Router} from 'express';

import type {Ports} from '../environment';

const ACTIONS_DIRECTORY = path.join(__dirname, 'actions');

/** Serves the function NAME of each file actions/NAME.ts at POST /NAME. It receives the JSON body and the ports. */
export function createDevActionRouter(ports: Ports): Router {
  const router = express.Router().use(express.json({limit: '20mb'}));
  for (const fileName of readdirSync(ACTIONS_DIRECTORY)) {
    const actionName = path.parse(fileName).name;
    router.post(`/${actionName}`, async (request, response) => {
      const runAction = require(path.join(ACTIONS_DIRECTORY, fileName))[
        actionName
      ];
      response.json((await runAction(request.body, ports)) ?? null);
    });
  }
  return router;
}
