import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import type {generateScriptContract} from '@sotto/domain/writing';

import type {TokenContext} from '../platform/context';
import {createDraft} from './createDraft';
import {regenerateDraft} from './regenerateDraft';

/** Handles the `generateScript` callable. */
export async function generateDraft(
  context: TokenContext,
  request: ParsedRequest<typeof generateScriptContract>,
): Promise<CallableResponse<typeof generateScriptContract>> {
  if (request.kind === 'create') {
    await createDraft(context, {
      ...request.settings,
      sessionId: request.sessionId,
      source: 'create',
    });
  } else {
    await regenerateDraft(context, request);
  }
  return {};
}
