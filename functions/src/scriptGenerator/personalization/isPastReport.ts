import {GRAMMAR} from '@sotto/content/lexicon';

import {cleanText} from '../../text/cleanText';
import {markSentenceEnds} from '../../text/slots/markSentenceEnds';
import {joinWords, splitClauses} from '../../text/slots/tokens';
import {compilePatterns} from '../../text/words';

const ONGOING = compilePatterns(GRAMMAR.ongoingMarkers);

/** True for the account of something that is over: "the wifi cut out and I lost my place". */
export async function isPastReport(text: string): Promise<boolean> {
  const cleanedText = markSentenceEnds(await cleanText(text));
  const tokens = (await splitClauses(cleanedText)).flat();
  return (
    tokens.some(({tags}) => tags.has('PastTense')) &&
    !ONGOING.test(joinWords(tokens))
  );
}
