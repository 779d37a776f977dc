import {QUESTIONS, REPLY_LEXICON} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {compileOpenings, createKeyMatcher} from './patterns';

type ShortReplyKind = keyof typeof REPLY_LEXICON.shortReplies;

export type ReplyKind =
  | ShortReplyKind
  | keyof typeof REPLY_LEXICON.remarks
  | 'sessionRequest'
  | 'unintelligible'
  | 'resumption';

export interface MessageParts {
  /** What the message says about the conversation itself, most significant first. */
  kinds: ReplyKind[];
  question: string | null;
  /** The remaining clauses, which are about the user. */
  content: string;
}

const SHORT_REPLY_KINDS = Object.keys(
  REPLY_LEXICON.shortReplies,
) as ShortReplyKind[];
const KIND_PRECEDENCE = [
  ...Object.keys(REPLY_LEXICON.remarks),
  ...SHORT_REPLY_KINDS,
];
const SHORT_REPLIES = SHORT_REPLY_KINDS.flatMap(kind =>
  REPLY_LEXICON.shortReplies[kind].map(pattern => ({
    kind,
    opening: compileOpenings([pattern]),
  })),
);
const FILLER = compileOpenings(REPLY_LEXICON.fillers);
const LEADING_FILLERS = new RegExp(
  `^(?:(?:${REPLY_LEXICON.leadingFillers.join('|')}) )+`,
);
const TRAILING_FILLERS = new RegExp(
  ` (?:${REPLY_LEXICON.trailingFillers.join('|')})$`,
);
const QUESTION_OPENING = compileOpenings(QUESTIONS.openings);
const MARKED_QUESTION_OPENING = compileOpenings(QUESTIONS.markedOpenings);
const TOPIC_CHANGE = compileOpenings(REPLY_LEXICON.topicChanges);
const RESTATEMENT = compileOpenings(REPLY_LEXICON.restatements);
export const CLARIFICATION = compilePatterns(QUESTIONS.clarification);
const CLAUSE = /(.+?)([.,] | (?=but )|$)/g;

const listRemarkKinds = createKeyMatcher(REPLY_LEXICON.remarks);

export function removeFillers(clause: string): string {
  return clause.replace(LEADING_FILLERS, '').replace(TRAILING_FILLERS, '');
}

/** Null unless the whole clause consists of short replies and fillers, as "okay thanks then" does. */
function listShortReplyKinds(clause: string): ReplyKind[] | null {
  const kinds: ReplyKind[] = [];
  let remainder = clause;
  while (remainder !== '') {
    const [longest] = SHORT_REPLIES.map(({kind, opening}) => ({
      kind,
      length: opening.exec(remainder)?.[0].length ?? 0,
    })).sort((first, second) => second.length - first.length);
    if (longest.length > 0) {
      kinds.push(longest.kind);
      remainder = remainder.slice(longest.length);
    } else if (FILLER.test(remainder)) {
      remainder = remainder.replace(FILLER, '');
    } else {
      return null;
    }
  }
  return kinds;
}

/** A question mark alone is not enough, because "maybe school?" is an answer. */
function isQuestion(clause: string, hasQuestionMark: boolean): boolean {
  return (
    QUESTION_OPENING.test(clause) ||
    CLARIFICATION.test(clause) ||
    (hasQuestionMark && MARKED_QUESTION_OPENING.test(clause))
  );
}

function readClause(
  clause: string,
  hasQuestionMark: boolean,
): Partial<MessageParts> {
  const shortReplyKinds = listShortReplyKinds(clause);
  if (shortReplyKinds !== null) {
    return {kinds: shortReplyKinds};
  }
  const text = removeFillers(clause);
  const remarkKinds = listRemarkKinds(text);
  if (remarkKinds.length > 0) {
    return {kinds: remarkKinds};
  }
  if (TOPIC_CHANGE.test(text)) {
    return {kinds: ['newTopic'], content: text.replace(TOPIC_CHANGE, '')};
  }
  if (RESTATEMENT.test(text)) {
    return {kinds: ['correction'], content: text.replace(RESTATEMENT, '')};
  }
  return isQuestion(text, hasQuestionMark) ? {question: text} : {content: text};
}

/** One message can hold a remark, a question and an answer at once. */
export function splitMessage(
  cleanedText: string,
  hasQuestionMark: boolean,
): MessageParts {
  const clauses = [...cleanedText.matchAll(CLAUSE)].map(
    ([, clause, separator]) => ({
      ...readClause(clause, hasQuestionMark),
      separator: separator === ', ' ? ', ' : '. ',
    }),
  );
  return {
    kinds: clauses
      .flatMap(({kinds}) => kinds ?? [])
      .sort(
        (first, second) =>
          KIND_PRECEDENCE.indexOf(first) - KIND_PRECEDENCE.indexOf(second),
      ),
    question: clauses.findLast(({question}) => question)?.question ?? null,
    content: clauses
      .map(({content, separator}) => (content ? content + separator : ''))
      .join('')
      .replace(/[.,] $/, ''),
  };
}
