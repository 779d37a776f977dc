import {REQUEST_LEXICON} from '@sotto/content/guide';
import type {Proposal} from '@sotto/domain/guide';

import {listContentStems} from '../../../text/contentStems';
import {hasHarmfulGoal} from '../../../text/hasHarmfulGoal';
import {mentionsMistreatment} from '../../../text/mentionsMistreatment';
import {compilePatterns, splitWords} from '../../../text/words';
import type {DialogueState} from '../state';
import {findWish} from './findGoal';
import {createKeyMatcher} from './patterns';
import {readSessionChoices, removeRejectedMentions} from './readSessionChoices';
import {findSubject} from './reflections';
import {scoreMessageThemes} from './scoreMessageThemes';
import {readSentences} from './sentences';
import type {
  MessageKind,
  Request,
  RequestTopic,
  UserMessage,
} from './UserMessage';

/** The words that ask for something and describe its settings, as opposed to its topic. */
const REQUEST_WORDING = compilePatterns(REQUEST_LEXICON.wording, 'g');
const PURPOSE = new RegExp(REQUEST_LEXICON.purpose);
const SUBJECT = new RegExp(REQUEST_LEXICON.subject);

const listWishIds = createKeyMatcher(REQUEST_LEXICON.wishes);

type RequestSource = Pick<UserMessage, 'cleanedText' | 'kind'>;

const REQUEST_KINDS: Partial<Record<MessageKind, Request['kind']>> = {
  sessionRequest: 'session',
  adjustment: 'session',
  scriptWish: 'session',
  techniqueRequest: 'technique',
  panicNow: 'technique',
  mantraRequest: 'mantra',
  anotherMantra: 'mantra',
};

/** With a setting in it, as in "no, ten minutes", each of these asks for a session too. */
const CHOOSING_KINDS: MessageKind[] = [
  'yes',
  'no',
  'liking',
  'correction',
  'focus',
  'confirmation',
  'reconsideration',
];

/** These change what was offered, so a subject in them is a new topic only when they change nothing else. */
const AMENDING_KINDS: MessageKind[] = ['adjustment', 'scriptWish'];

async function readRequestTopic(
  requestText: string,
): Promise<RequestTopic | null> {
  const cleanedText = removeRejectedMentions(requestText);
  const topicText = cleanedText.replace(REQUEST_WORDING, '').trim();
  if (listContentStems(topicText).length === 0) {
    return null;
  }
  // REQUEST_WORDING also matches words that mark mistreatment, such as the "me" of "hit me".
  const themeScores = await scoreMessageThemes(
    mentionsMistreatment(cleanedText)
      ? cleanedText
      : splitWords(topicText).join(' '),
  );
  const purposeText = PURPOSE.exec(cleanedText)?.[1];
  const subjectText = SUBJECT.exec(cleanedText)?.[1];
  if (await hasHarmfulGoal(requestText, 'slots')) {
    return {goal: null, subject: null, themeScores};
  }
  return {
    goal: purposeText
      ? findWish(await readSentences(`i want to ${purposeText}`))
      : null,
    subject:
      subjectText && !subjectText.startsWith('to ')
        ? findSubject(await readSentences(subjectText))
        : null,
    themeScores,
  };
}

function changesTopic(
  {kind, cleanedText}: RequestSource,
  {choices, wishId}: Omit<Request, 'topic'>,
  proposal: Proposal | null,
): boolean {
  if (AMENDING_KINDS.includes(kind)) {
    return (
      wishId === null &&
      Object.keys(choices).length === 0 &&
      SUBJECT.test(cleanedText)
    );
  }
  // In "add rain, it puts me to sleep", sleep is a reason, and in "a sleep hypnosis" a style.
  const isAmendment =
    proposal !== null &&
    (wishId !== null ||
      (choices.musicId !== undefined && choices.modality === undefined) ||
      (choices.style !== undefined && !SUBJECT.test(cleanedText)));
  return !isAmendment && !['yes', 'anotherMantra'].includes(kind);
}

export async function readRequest(
  source: RequestSource,
  {proposal, prompt}: DialogueState,
): Promise<Request | null> {
  if (prompt === 'mantra' && source.kind === 'adjustment') {
    return {kind: 'mantra', choices: {}, wishId: null, topic: null};
  }
  const choices = readSessionChoices(source.cleanedText, proposal);
  // "Lofi or brown noise" is granted by the second.
  const [wishId = null] = listWishIds(source.cleanedText).filter(
    id => id !== 'sound' || !choices.musicId,
  );
  // Without a proposal, a correction is about the story, where "8 hours" is no length.
  const isChoice =
    (proposal !== null || source.kind !== 'correction') &&
    (Object.keys(choices).length > 0 ||
      (proposal !== null && wishId !== null && source.kind !== 'correction')) &&
    CHOOSING_KINDS.includes(source.kind);
  const kind = isChoice ? 'session' : REQUEST_KINDS[source.kind];
  if (kind === undefined) {
    return null;
  }
  const request = {kind, choices, wishId};
  const topic = changesTopic(source, request, proposal)
    ? await readRequestTopic(source.cleanedText)
    : null;
  return {...request, topic};
}
