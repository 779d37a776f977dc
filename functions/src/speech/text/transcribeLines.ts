import {resolveHeteronyms} from './heteronyms';
import {pronounceLines} from './pronounceLines';
import {replacePhones, type Sentence} from './sentence';

/** Converts each line to sentences of pronounced words, in one thread. */
export function transcribeLines(lines: string[]): Sentence[][] {
  return replacePhones(pronounceLines(lines), resolveHeteronyms(lines));
}
