import type {ServerContext} from '../../platform/context';
import {forEachDeadJob} from '../../platform/jobDeadline';
import {closeRenderJob} from './closeRenderJob';
import {RENDER_JOB_COLLECTION, renderAttemptSchema} from './renderJob';

/** Fails and refunds each attempt whose function died or never started. */
export function closeDeadRenders(context: ServerContext): Promise<void> {
  return forEachDeadJob(
    RENDER_JOB_COLLECTION,
    renderAttemptSchema,
    context.nowMs,
    attempt => closeRenderJob(context, attempt),
  );
}
