import {createLoader} from '../text/createLoader';
import type {GeneratedScript, ScriptRequest} from './scriptRequest';

export type {GeneratedScript, ScriptRequest};

const loadComposer = createLoader(() => import('./composeScript'));

/** Screens, classifies and composes. The same `request` always gives the same script. */
export async function generateScript(
  request: ScriptRequest,
): Promise<GeneratedScript> {
  const {composeScript} = await loadComposer();
  return composeScript(request);
}
