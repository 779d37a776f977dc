import {REQUEST_LEXICON} from '@sotto/content/guide';

import {scoreThemes, type ThemeScore} from '../../../text/classifyThemes';
import {hasHarmfulGoal} from '../../../text/hasHarmfulGoal';
import {compilePatterns, splitWords} from '../../../text/words';
import {type DialogueState, isStage, type SessionChoices} from '../state';
import {findCertainTheme} from '../topic';
import {createKeyMatcher} from './patterns';
import {readClauses} from './clauses';
import {
  listModalities,
  readSessionChoices,
  removeRejectedWords,
} from './readSessionChoices';
import {findWish} from './findGoal';
import {findSubject} from './reflections';

const MAX_BARE_REQUEST_WORD_COUNT = 6;
const MAX_ADJUSTMENT_WORD_COUNT = 14;

const ASKING = compilePatterns(REQUEST_LEXICON.asking);
const NARRATION = compilePatterns(REQUEST_LEXICON.narration);
const INQUIRY = compilePatterns(REQUEST_LEXICON.inquiry);
const IMMEDIATE_HELP = compilePatterns([
  ...REQUEST_LEXICON.immediateHelp,
  ...REQUEST_LEXICON.panic,
]);
const ACCEPTANCE = compilePatterns(REQUEST_LEXICON.acceptance);
const PURPOSE = new RegExp(REQUEST_LEXICON.purpose);
const SUBJECT = new RegExp(REQUEST_LEXICON.subject);

const listRequestKinds = createKeyMatcher(REQUEST_LEXICON.kinds);

type RequestKind = keyof typeof REQUEST_LEXICON.kinds;

/** What a request says that it is for. */
export interface RequestTopic {
  themeScores: ThemeScore[];
  /** Completes "I want to…". */
  goal: string | null;
  /** Completes "I want help with…". */
  subject: string | null;
}

export interface Request {
  kind: RequestKind;
  choices: SessionChoices;
  topic: RequestTopic | null;
}

/** "Tapping, please" asks for a session. "I tried tapping" and "what is tapping" do not. */
function findRequestKind(
  sentence: string,
  question: string | null,
): RequestKind | undefined {
  if (IMMEDIATE_HELP.test(sentence)) {
    return 'technique';
  }
  const isBare =
    question === null &&
    splitWords(sentence.replace(SUBJECT, '')).length <=
      MAX_BARE_REQUEST_WORD_COUNT &&
    !NARRATION.test(sentence);
  if (INQUIRY.test(sentence) || !(isBare || ASKING.test(sentence))) {
    return undefined;
  }
  const requestedText = removeRejectedWords(sentence);
  return listModalities(requestedText).length > 0
    ? 'session'
    : listRequestKinds(requestedText).at(0);
}

function isAdjustment(cleanedText: string, state: DialogueState): boolean {
  const maxWordCount = isStage(state.prompt)
    ? MAX_BARE_REQUEST_WORD_COUNT
    : MAX_ADJUSTMENT_WORD_COUNT;
  const isExpected =
    state.proposal !== null ||
    /^(?:can you |could you )?make it\b/.test(cleanedText);
  return (
    isExpected &&
    !INQUIRY.test(cleanedText) &&
    (ASKING.test(cleanedText) || splitWords(cleanedText).length <= maxWordCount)
  );
}

async function readRequestTopic(
  cleanedText: string,
): Promise<RequestTopic | null> {
  const themeScores = await scoreThemes(cleanedText);
  const purposeText = PURPOSE.exec(cleanedText)?.[1];
  const subjectText = SUBJECT.exec(cleanedText)?.[1];
  if (!purposeText && !subjectText && findCertainTheme(themeScores) === null) {
    return null;
  }
  if (await hasHarmfulGoal(cleanedText, 'slots')) {
    return {themeScores, goal: null, subject: null};
  }
  return {
    themeScores,
    goal: purposeText
      ? findWish(await readClauses(`i want to ${purposeText}`, ''))
      : null,
    subject: subjectText
      ? findSubject(await readClauses(subjectText, ''))
      : null,
  };
}

export async function readRequest(
  cleanedText: string,
  question: string | null,
  state: DialogueState,
): Promise<Request | null> {
  const choices = readSessionChoices(cleanedText, state.proposal);
  const kind = cleanedText
    .split('. ')
    .flatMap(sentence => findRequestKind(sentence, question) ?? [])
    .at(-1);
  if (kind !== undefined) {
    return {kind, choices, topic: await readRequestTopic(cleanedText)};
  }
  if (state.discussedModality !== null && ACCEPTANCE.test(cleanedText)) {
    return {
      kind: 'session',
      choices: {modality: state.discussedModality, ...choices},
      topic: null,
    };
  }
  return Object.keys(choices).length > 0 && isAdjustment(cleanedText, state)
    ? {kind: 'session', choices, topic: null}
    : null;
}
