import type {ThemeId} from '@sotto/domain/themes';

import expectations from './lexicon/expectations.json';
import feelings from './lexicon/feelings.json';
import answers from './wording/answers.json';
import categories from './wording/categories.json';
import situations from './wording/situations.json';
import themes from './wording/themes.json';
import tracks from './wording/tracks.json';
import wishes from './wording/wishes.json';

export * from './classifiers';
export * from './keywords';

// A lexicon's patterns are regular expressions over the output of cleanText.
export {default as ANSWER_LEXICON} from './lexicon/answers.json';
export {default as REFLECTION_LEXICON} from './lexicon/reflection.json';
export {default as REPLY_LEXICON} from './lexicon/replyKinds.json';
export {default as REQUEST_LEXICON} from './lexicon/requests.json';
export {default as SAFETY_LEXICON} from './lexicon/safety.json';

// Each list of wording holds interchangeable variants.
export {default as GENERAL_THEME} from './wording/generalTheme.json';
export {default as LABELS} from './wording/labels.json';
export {default as PHRASES} from './wording/phrases.json';
export {default as REMARK_WORDING} from './wording/remarks.json';
export {default as SAFETY_WORDING} from './wording/safety.json';
export {default as SELF_JUDGMENT_WORDING} from './wording/selfJudgment.json';
export {default as STAGE_WORDING} from './wording/stages.json';
export {default as TECHNIQUES} from './wording/techniques.json';

export const EXPECTATIONS: {
  /** Kinds of message that make sense only where they are expected. */
  contextualKinds: string[];
  /** Positive for a kind that is costly to miss, and negative for one that is costly to assume. */
  costLogits: Partial<Record<string, number>>;
  /** The kinds that are likely after each prompt, besides the stage that it asks about. */
  byPrompt: Record<keyof typeof expectations.byPrompt, string[]>;
} = expectations;

/** By category: maps what a user types to the words that complete "feeling…". */
export const FEELING_WORDS: Record<string, Record<string, string>> = feelings;

/** By the category of the user's question. */
export const ANSWERS: Record<string, string[]> = answers;

export type WishId = keyof typeof wishes;

/** Replies to a wish for a session that no setting grants, such as a slower voice. */
export const WISH_WORDING: Record<WishId, string[]> = wishes;

interface GuideTheme {
  /** Completes "We talked about…". */
  subject: string;
  /** Completes "I want to…" when the user has named no goal. */
  goal: string;
  modality: string;
  techniqueIds: string[];
  openers: string[];
  exampleQuestions: string[];
  /** Replies to a request for advice. */
  tips: string[];
  mantras: string[];
  shortMantras: string[];
}

export const GUIDE_THEMES: Record<ThemeId, GuideTheme> = themes;

export interface Situation {
  /** Completes "This is about…". */
  subject: string;
  themeIds: string[];
  track: string;
  /** Responses to the situation as a general problem. */
  issue: string[];
  /** Responses to one occasion of it. */
  example: string[];
  exampleQuestions: string[];
}

export const SITUATIONS: Partial<Record<string, Situation>> = situations;

export interface Category {
  /** Stands for the answer in the summary, when its own words cannot. */
  summary: string | null;
  responses: string[];
}

/** By stage, then by category. */
export const CATEGORIES: Record<
  keyof typeof categories,
  Partial<Record<string, Category>>
> = categories;

/** By stage. Each list replaces the stage's own. */
interface TrackWording {
  questions: Partial<Record<string, string[]>>;
  acknowledgements: Partial<Record<string, string[]>>;
}

export const TRACK_WORDING: Partial<Record<string, TrackWording>> = tracks;
