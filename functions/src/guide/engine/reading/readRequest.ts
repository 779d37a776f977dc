import {REQUEST_LEXICON} from '@sotto/content/guide';

import {hasHarmfulGoal} from '../../../text/hasHarmfulGoal';
import {splitWords} from '../../../text/words';
import type {DialogueState} from '../state';
import {namesTheme} from '../topic';
import {findWish} from './findGoal';
import {readSessionChoices} from './readSessionChoices';
import {findSubject} from './reflections';
import {readSentences} from './sentences';
import type {
  MessageKind,
  Request,
  RequestTopic,
  UserMessage,
} from './UserMessage';

const MAX_BARE_REQUEST_WORD_COUNT = 20;

const PURPOSE = new RegExp(REQUEST_LEXICON.purpose);
const SUBJECT = new RegExp(REQUEST_LEXICON.subject);

type RequestSource = Pick<UserMessage, 'cleanedText' | 'kind' | 'themeScores'>;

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
];

/** These change what was offered, so any subject in them is not a new topic. */
const AMENDING_KINDS: MessageKind[] = [
  'adjustment',
  'scriptWish',
  'anotherMantra',
  'yes',
];

async function readRequestTopic({
  cleanedText,
  themeScores,
}: RequestSource): Promise<RequestTopic | null> {
  const purposeText = PURPOSE.exec(cleanedText)?.[1];
  const subjectText = SUBJECT.exec(cleanedText)?.[1];
  const describesIssue =
    namesTheme(themeScores) ||
    splitWords(cleanedText).length > MAX_BARE_REQUEST_WORD_COUNT;
  if (!purposeText && !subjectText && !describesIssue) {
    return null;
  }
  if (await hasHarmfulGoal(cleanedText, 'slots')) {
    return {goal: null, subject: null};
  }
  return {
    goal: purposeText
      ? findWish(await readSentences(`i want to ${purposeText}`))
      : null,
    subject: subjectText ? findSubject(await readSentences(subjectText)) : null,
  };
}

export async function readRequest(
  source: RequestSource,
  {proposal, prompt}: DialogueState,
): Promise<Request | null> {
  if (prompt === 'mantra' && source.kind === 'adjustment') {
    return {kind: 'mantra', choices: {}, topic: null};
  }
  const choices = readSessionChoices(source.cleanedText, proposal);
  const isChoice =
    Object.keys(choices).length > 0 && CHOOSING_KINDS.includes(source.kind);
  const kind = isChoice ? 'session' : REQUEST_KINDS[source.kind];
  if (kind === undefined) {
    return null;
  }
  const topic = AMENDING_KINDS.includes(source.kind)
    ? null
    : await readRequestTopic(source);
  return {kind, choices, topic};
}
