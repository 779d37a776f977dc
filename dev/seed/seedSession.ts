import {randomUUID} from 'node:crypto';

import {DEFAULT_MUSIC_ID} from '@sotto/domain/music';
import {getLengthLimits, type ScriptLine} from '@sotto/domain/scripts';
import {getSessionPath, type Session} from '@sotto/domain/sessions';
import {DEFAULT_VOICE_ID} from '@sotto/domain/voices';

import {firestoreFileStore} from '../../functions/src/files/firestoreFileStore';
import {runUserTransaction} from '../../functions/src/platform/transactions';
import {
  createDraftSession,
  type SessionDocuments,
  writeSessionDocuments,
} from '../../functions/src/sessions/sessionDocuments';
import {readVoiceSelection} from '../../functions/src/sessions/sessionVoice';
import {getDevNow} from '../functions/createDevServices';
import {createCachedSynthesizer} from './catalog/createCachedSynthesizer';
import {SAMPLE_INTENTION, SAMPLE_SCRIPTS} from './sampleScripts';

export type SessionSeed = Partial<Session> & {script?: ScriptLine[]};

let synthesizer: ReturnType<typeof createCachedSynthesizer> | undefined;

async function createDocuments({
  modality = 'meditation',
  status = 'draft',
  script = SAMPLE_SCRIPTS[modality],
  ...fields
}: SessionSeed): Promise<SessionDocuments> {
  const draft = createDraftSession({
    id: randomUUID(),
    title: 'Speaking up in meetings',
    intention: SAMPLE_INTENTION,
    themeId: 'social',
    modality,
    style: modality === 'meditation' ? 'visualization' : null,
    ending: modality === 'hypnosis' ? 'wake' : null,
    voiceId: DEFAULT_VOICE_ID,
    musicId: DEFAULT_MUSIC_ID,
    lengthMin: getLengthLimits(modality).min,
    isPersonalized: true,
    source: 'create',
    createdAt: await getDevNow(),
    ...fields,
  });
  const attemptNumber = status === 'draft' ? 0 : 1;
  return {
    session: {...draft, status, attemptNumber, ...fields},
    draftScript: {
      script,
      timing: null,
      generationId: draft.id,
      passageIds: [],
      goal: null,
      isEdited: false,
    },
  };
}

async function addAudio(
  uid: string,
  {session, draftScript}: SessionDocuments,
): Promise<SessionDocuments> {
  synthesizer ??= createCachedSynthesizer();
  const {audio, durationSec, timing} = await synthesizer.renderScript({
    format: session,
    script: draftScript.script,
    durationSec: session.lengthMin * 60,
    voice: await readVoiceSelection(uid, session.voiceId),
  });
  const audioPath = await firestoreFileStore.saveFile(
    getSessionPath(uid, session.id),
    audio,
  );
  return {
    session: {...session, audioPath, durationSec, renderProgress: 1},
    draftScript: {...draftScript, timing},
  };
}

/** Stores a session, by default a meditation draft, and spends no credits. A ready one has real audio. */
export async function seedSession(
  uid: string,
  seed: SessionSeed = {},
): Promise<Session> {
  const textDocuments = await createDocuments(seed);
  const documents =
    seed.status === 'ready'
      ? await addAudio(uid, textDocuments)
      : textDocuments;
  await runUserTransaction(uid, async transaction =>
    writeSessionDocuments(transaction, uid, documents),
  );
  return documents.session;
}
