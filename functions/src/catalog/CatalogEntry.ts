import type {ScriptLine, ScriptTiming} from '@sotto/domain/scripts';

import type {SpeechAudio} from '../speech/SpeechSynthesizer';
import type {CatalogSynthesizer} from './Publisher';
import type {CollectionId, RowFields} from './sourceSchemas';

/** A validated library item, reset or live session that is ready to publish. */
export interface CatalogEntry {
  collectionId: CollectionId;
  id: string;
  fields: RowFields;
  durationSec: number;
  /** Empty for recorded audio. */
  script: ScriptLine[];
  /** True when the editor accepts the lines to which screening gives the verdict `confirm`. */
  isConfirmed: boolean;
  /** A hash of everything that determines the audio. */
  audioKey: string;
  createAudio(
    synthesizer: CatalogSynthesizer,
  ): Promise<SpeechAudio & {timing?: ScriptTiming}>;
}

export function getRowPath({collectionId, id}: CatalogEntry): string {
  return `${collectionId}/${id}`;
}
