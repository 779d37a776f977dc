import {ANSWER_LEXICON, REPLY_LEXICON} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import type {DialogueState} from '../state';
import {classifyKind} from './classifyMessage';
import {isUnintelligible} from './isUnintelligible';
import {findFinalQuestion} from './messageParts';
import {createKeyMatcher} from './patterns';
import {listRejectedModalities} from './readSessionChoices';
import {findShortReply} from './shortReplies';
import type {MessageKind} from './UserMessage';

const PREFACE_KINDS: MessageKind[] = [
  'yes',
  'confirmation',
  'liking',
  'thanks',
  'praise',
  'better',
  'insight',
  'unclear',
];
const ASKING_KINDS: MessageKind[] = [
  'question',
  'advice',
  'sessionRequest',
  'adjustment',
  'techniqueRequest',
  'mantraRequest',
];

const OBJECTING_KINDS: MessageKind[] = [
  'question',
  'advice',
  'skepticism',
  'pushback',
  'techniqueRequest',
];

/** The replies to these would pass over a death that the same message tells of. */
const OPENING_KINDS: MessageKind[] = ['greeting', 'smallTalk', 'sentByOther'];

const DEATH = compilePatterns(ANSWER_LEXICON.death);

const listExplicitKinds = createKeyMatcher(REPLY_LEXICON.explicitKinds);

export async function findKind(
  cleanedText: string,
  state: DialogueState,
): Promise<MessageKind> {
  const literalKind =
    findShortReply(cleanedText) ?? listExplicitKinds(cleanedText).at(0);
  if (literalKind !== undefined) {
    return literalKind;
  }
  if (await isUnintelligible(cleanedText)) {
    return 'unintelligible';
  }
  return (await classifyKind(cleanedText, state)).kind;
}

/** In "Yes. Does it work offline", the question needs the reply more than the yes does. */
export async function findMainKind(
  cleanedText: string,
  typedText: string,
  state: DialogueState,
): Promise<MessageKind> {
  const kind = await findKind(cleanedText, state);
  if (OPENING_KINDS.includes(kind) && DEATH.test(cleanedText)) {
    return 'issue';
  }
  const rejectsProposal = listRejectedModalities(cleanedText).some(
    modality => modality === state.proposal?.modality,
  );
  if (rejectsProposal && OBJECTING_KINDS.includes(kind)) {
    return 'adjustment';
  }
  if (state.prompt.startsWith('technique')) {
    if (kind === 'anotherMantra') {
      return 'techniqueRequest';
    }
    if (kind === 'thanks' && /\bhelp/.test(cleanedText)) {
      return 'better';
    }
  }
  const finalQuestion =
    PREFACE_KINDS.includes(kind) && findFinalQuestion(cleanedText, typedText);
  const finalKind = finalQuestion ? await findKind(finalQuestion, state) : kind;
  return ASKING_KINDS.includes(finalKind) ? finalKind : kind;
}
