import {capitalizeText, compilePatterns} from './words';

const SECOND_PERSON_FORMS: Record<string, string> = {
  'i am': 'you are',
  'am i': 'are you',
  'i was': 'you were',
  'was i': 'were you',
  "i wasn't": "you weren't",
  'and am': 'and are',
  'but am': 'but are',
  "i'm": "you're",
  'i just am': 'you just are',
  'i really am': 'you really are',
  'i still am': 'you still are',
  i: 'you',
  me: 'you',
  my: 'your',
  mine: 'yours',
  myself: 'yourself',
  we: 'you',
  us: 'you',
  our: 'your',
  ours: 'yours',
  ourselves: 'yourselves',
};
/** The "me" of "hand-me-downs" is no pronoun. */
const FIRST_PERSON = compilePatterns(
  Object.keys(SECOND_PERSON_FORMS).map(
    form => `(?<!hand[ -](?=me[ -]down)|-)${form}`,
  ),
  'gi',
);
const SENTENCE_START = /(?:^|[.?!]\s+)$/;
const OBJECT_YOU =
  /\b(to|for|with|without|of|about|at|from|around|beside|behind|beneath|above|near|inside|under|through|toward|miss|helps?|makes?|lets?|needs?) you\b/g;

/** "I trust my voice" becomes "You trust your voice". A lower-case fragment stays lower-case. */
export function convertToSecondPerson(text: string): string {
  return text.replace(FIRST_PERSON, (match, offset: number) => {
    const form = SECOND_PERSON_FORMS[match.toLowerCase()];
    const isCapitalized =
      /^[A-Z]/.test(match) && SENTENCE_START.test(text.slice(0, offset));
    return isCapitalized ? capitalizeText(form) : form;
  });
}

export function convertToFirstPerson(normalizedText: string): string {
  return normalizedText
    .replace(/\byou are\b/g, 'i am')
    .replace(/\byou were\b/g, 'i was')
    .replace(/\byourself\b/g, 'myself')
    .replace(/\byour\b/g, 'my')
    .replace(OBJECT_YOU, '$1 me')
    .replace(/\byou\b/g, 'i');
}
