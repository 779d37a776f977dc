import {REQUEST_LEXICON} from '@sotto/content/guide';

import {listContentStems} from '../../../text/contentStems';
import {hasHarmfulGoal} from '../../../text/hasHarmfulGoal';
import {mentionsMistreatment} from '../../../text/mentionsMistreatment';
import {compilePatterns, splitWords} from '../../../text/words';
import type {DialogueState} from '../state';
import {findWish} from './findGoal';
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
  'hurry',
  'confirmation',
  'reconsideration',
];

/** These change what was offered, so any subject in them is not a new topic. */
const AMENDING_KINDS: MessageKind[] = [
  'adjustment',
  'scriptWish',
  'anotherMantra',
  'yes',
];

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
    subject: subjectText ? findSubject(await readSentences(subjectText)) : null,
    themeScores,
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
  // Without a proposal, a correction is about the story, where "8 hours" is no length.
  const isChoice =
    (proposal !== null || source.kind !== 'correction') &&
    Object.keys(choices).length > 0 &&
    CHOOSING_KINDS.includes(source.kind);
  const kind = isChoice ? 'session' : REQUEST_KINDS[source.kind];
  if (kind === undefined) {
    return null;
  }
  const topic = AMENDING_KINDS.includes(source.kind)
    ? null
    : await readRequestTopic(source.cleanedText);
  return {kind, choices, topic};
}
