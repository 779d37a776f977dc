import {PHRASES} from '@sotto/content/guide';
import type {Attachments} from '@sotto/domain/guide';
import type {SafetyResult} from '@sotto/domain/safety';

import {ALLOWED} from '../../safety/safetyResult';
import {hashText, joinParagraphs, selectVariant} from './phrasing';
import {recordKind} from './reading/history';
import {readMessage} from './reading/readMessage';
import {closeProposal} from './responses/prompts';
import {recordRejectedModalities} from './responses/recordRejectedModalities';
import {respondToAnswer} from './responses/respondToAnswer';
import {respondToFocus} from './responses/respondToFocus';
import {respondToQuestion} from './responses/respondToQuestion';
import {respondToRemark} from './responses/respondToRemark';
import {respondToRequest} from './responses/respondToRequest';
import {mentionCrisisHelp, respondToSafety} from './responses/respondToSafety';
import {
  respondToTechniqueResult,
  respondToTechniqueStep,
} from './responses/techniques';
import {dialogueStateSchema} from './state';
import {hasIssue} from './topic';
import {rememberTopic} from './memory';
import type {Dialogue, ReplyDraft, Turn} from './Turn';

/** Bounds the state, so that a late turn costs the same as an early one. */
const MAX_REPLY_HASH_COUNT = 500;
const MAX_REWORDING_COUNT = 20;
/** Small talk before the issue counts as one turn, however long it is. */
const MAX_OPENING_TURN_COUNT = 2;

/** In order of precedence. Each returns true when it has completed the reply. */
const RESPONDERS = [
  respondToSafety,
  respondToTechniqueStep,
  respondToTechniqueResult,
  respondToFocus,
  respondToRequest,
  respondToQuestion,
];

export interface TurnResult {
  dialogue: Dialogue;
  reply: Attachments & {text: string};
  safety: SafetyResult;
}

function respondToMessage(turn: Turn): void {
  const {topic} = turn.state;
  const {answer} = turn.message;
  if (RESPONDERS.some(respond => respond(turn))) {
    return;
  }
  topic.turnCount = hasIssue(topic)
    ? topic.turnCount + 1
    : Math.min(topic.turnCount + 1, MAX_OPENING_TURN_COUNT);
  if (answer === null) {
    respondToRemark(turn);
  } else {
    respondToAnswer(turn, answer);
  }
}

function createDraft(dialogue: Dialogue): ReplyDraft {
  return {...structuredClone(dialogue), paragraphs: [[]], attachments: {}};
}

/** Runs `buildReply` again, with the next variants, until its text is new to the conversation. */
function composeReply(
  dialogue: Dialogue,
  buildReply: (draft: ReplyDraft) => void,
): Omit<TurnResult, 'safety'> {
  const isRepeated = (text: string): boolean =>
    dialogue.state.replyHashes.includes(hashText(text));
  let draft = createDraft(dialogue);
  buildReply(draft);
  for (
    let count = 0;
    count < MAX_REWORDING_COUNT && isRepeated(joinParagraphs(draft));
    count++
  ) {
    draft = createDraft({...dialogue, memory: draft.memory});
    buildReply(draft);
  }
  let text = joinParagraphs(draft);
  while (isRepeated(text)) {
    text = `${selectVariant(draft, PHRASES.presence)} ${text}`;
  }
  const {state, memory, attachments} = draft;
  rememberTopic(draft);
  state.replyHashes = [...state.replyHashes, hashText(text)].slice(
    -MAX_REPLY_HASH_COUNT,
  );
  return {
    dialogue: {...dialogue, state, memory},
    reply: {text, ...attachments},
  };
}

/** Screens `text` and replies to it. The result depends only on the arguments, which stay unchanged. */
export async function takeTurn(
  dialogue: Dialogue,
  text: string,
): Promise<TurnResult> {
  const {state, focus} = dialogue;
  const message = await readMessage(text, state);
  const focusMessage =
    focus !== null && message.kind === 'focus'
      ? await readMessage(focus, dialogueStateSchema.parse({}))
      : null;
  const result = composeReply(dialogue, draft => {
    const turn = {...draft, message, focusMessage};
    recordRejectedModalities(turn);
    respondToMessage(turn);
    mentionCrisisHelp(turn);
    turn.state.history = recordKind(state.history, message.kind);
  });
  return {...result, safety: message.safety};
}

/** The reply to a tap on Decline. */
export function takeDeclineTurn(dialogue: Dialogue): TurnResult {
  return {...composeReply(dialogue, closeProposal), safety: ALLOWED};
}
