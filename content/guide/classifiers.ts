import type {Classifier} from '../classifiers';
import aspiration from '../classifiers/aspiration.json';
import belief from '../classifiers/belief.json';
import feeling from '../classifiers/feeling.json';
import history from '../classifiers/history.json';
import origin from '../classifiers/origin.json';
import protection from '../classifiers/protection.json';
import question from '../classifiers/question.json';
import replies from '../classifiers/replies.json';
import situation from '../classifiers/situation.json';

export type ClassifiedKind = keyof typeof replies;

const classifiers = {
  replies,
  situation,
  feeling,
  belief,
  origin,
  protection,
  aspiration,
  question,
};

export type GuideClassifierName = keyof typeof classifiers;

/**
 * `replies` gives a message's kind, and each of the others the category within one kind. An
 * issue and an example share the categories of `situation`.
 */
export const GUIDE_CLASSIFIERS: Record<
  GuideClassifierName,
  Classifier<string>
> = classifiers;

/** Gives each kind a probability from the kinds of the earlier messages alone. */
export const HISTORY_CLASSIFIER: Classifier<string> = history;
