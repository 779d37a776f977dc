import aspiration from './aspiration.json';
import belief from './belief.json';
import feeling from './feeling.json';
import origin from './origin.json';
import protection from './protection.json';
import question from './question.json';
import replies from './replies.json';
import situation from './situation.json';

/** By classifier, then by label: regular expressions over the output of cleanText. */
export const GUIDE_KEYWORDS = {
  replies,
  situation,
  feeling,
  belief,
  origin,
  protection,
  aspiration,
  question,
};
