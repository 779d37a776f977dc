import type {ClassifiedKind, REPLY_LEXICON, WishId} from '@sotto/content/guide';
import type {SafetyResult} from '@sotto/domain/safety';

import type {RiskLevel} from '../../../safety/gradeRisk';
import type {ThemeScore} from '../../../text/classifyThemes';
import type {SessionChoices, Stage} from '../state';
import type {Feelings} from './findFeelings';
import type {Sentence} from './sentences';

export type MessageKind =
  | ClassifiedKind
  | keyof typeof REPLY_LEXICON.explicitKinds
  | 'unintelligible'
  | 'unclear';

/** The kinds of message that tell about the user, as opposed to the conversation. */
export type AnswerKind = Stage | 'detail' | 'goodNews';

/** A message that tells about the user. */
export interface Answer {
  /** What the message is, read alone. */
  kind: AnswerKind;
  /** The stage that it answers. A topic's first answer states the issue, whatever its form. */
  stage: Stage;
  /** False when the stage is a guess, so that the reply should not depend on it. */
  isClear: boolean;
  /** A key of SITUATIONS for an issue or an example, and of the stage's CATEGORIES otherwise. */
  categoryId: string | null;
  isCategoryCertain: boolean;
  content: string;
  /** The sentences that may be said back. */
  sentences: Sentence[];
  /** The stages that a part of the message tells of. */
  sideStages: Stage[];
  themeScores: ThemeScore[];
  feelings: Feelings | null;
  isSelfJudgment: boolean;
  hasHarmfulGoal: boolean;
}

/** What a request says that it is for. */
export interface RequestTopic {
  /** Completes "I want to…". */
  goal: string | null;
  /** Completes "I want help with…". */
  subject: string | null;
  themeScores: ThemeScore[];
}

export interface Request {
  kind: 'session' | 'technique' | 'mantra';
  choices: SessionChoices;
  /** What it asks of the session beyond the settings: a key of WISH_WORDING. */
  wishId: WishId | null;
  topic: RequestTopic | null;
}

export interface Screening {
  safety: SafetyResult;
  /** Null unless the screen flagged self-harm. */
  riskLevel: RiskLevel | null;
  /** True when the user answers a safety prompt by saying that they are safe. */
  isReassurance: boolean;
}

export interface UserMessage extends Screening {
  cleanedText: string;
  kind: MessageKind;
  /** True when a remark or a question also tells what the trouble is. */
  mentionsIssue: boolean;
  themeScores: ThemeScore[];
  /** What the message asks, alone or at the end of an answer: a key of ANSWERS, "memory" or "advice". */
  questionId: string | null;
  request: Request | null;
  answer: Answer | null;
}
