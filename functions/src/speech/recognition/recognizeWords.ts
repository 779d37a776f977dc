import path from 'node:path';

import {DECOY_WORDS} from '@sotto/content/pronunciation';
import type {Decoder, Segment} from 'soundswallower';

import {SAMPLE_RATE_HZ} from '../signal/speechParameters';
import {removeStress, type Word} from '../text/sentence';
import {matchSequences} from './matchSequences';

export interface RecognizedPhone {
  startSec: number;
  durationSec: number;
}

export interface RecognizedWord {
  phones: RecognizedPhone[];
  /** The word that was heard just before, expected or not. Empty for the first word. */
  precedingText: string;
}

const RUN_LENGTHS = [1, 2, 3];
/** Such as "<sil>" and "[NOISE]". */
const FILLER_WORD = /^[^a-z]/;

/** Decoding is synchronous, so concurrent callers in a thread can share one decoder. */
let sharedDecoder: Promise<Decoder> | undefined;

async function createDecoder(): Promise<Decoder> {
  // The package is an ES module that locates its WebAssembly file through import.meta.
  const {default: createSoundSwallower} = await import('soundswallower');
  const packageDirectory = path.dirname(require.resolve('soundswallower'));
  const soundSwallower = await createSoundSwallower();
  const decoder = new soundSwallower.Decoder({
    hmm: path.join(packageDirectory, 'model/en-us'),
    samprate: SAMPLE_RATE_HZ,
    loglevel: 'FATAL',
  });
  await decoder.initialize();
  return decoder;
}

/**
 * Accepts decoys and runs of expected words in any order, so a skipped, repeated or extra word costs
 * only itself. A run pays the grammar's penalty once, which favors the words in their right order.
 */
function createGrammar(expectedTexts: string[]): string {
  const runs = expectedTexts.flatMap((_, index) =>
    RUN_LENGTHS.map(length =>
      expectedTexts.slice(index, index + length).join(' '),
    ),
  );
  const alternatives = [...new Set([...runs, ...DECOY_WORDS])].join(' | ');
  return `#JSGF V1.0; grammar speech; public <speech> = (${alternatives})+;`;
}

function decodeWords(
  decoder: Decoder,
  samples: Float32Array,
  expectedWords: Word[],
): Segment[] {
  for (const {text, phones} of expectedWords) {
    if (!decoder.lookup_word(text)) {
      decoder.add_words([text, phones.map(removeStress).join(' ')]);
    }
  }
  decoder.set_grammar(createGrammar(expectedWords.map(({text}) => text)));
  decoder.start();
  decoder.process_audio(samples, false, true);
  decoder.stop();
  return decoder.get_text()
    ? (decoder.get_alignment({align_level: 1}).w ?? [])
    : [];
}

/** Finds `expectedWords`, in order, in mono `samples` at SAMPLE_RATE_HZ. A word that is not heard is null. */
export async function recognizeWords(
  samples: Float32Array,
  expectedWords: Word[],
): Promise<(RecognizedWord | null)[]> {
  const decoder = await (sharedDecoder ??= createDecoder());
  const decodedWords = decodeWords(decoder, samples, expectedWords).filter(
    ({t: text}) => !FILLER_WORD.test(text),
  );
  // Alternative pronunciations are numbered, as in "the(2)".
  const decodedTexts = decodedWords.map(({t: text}) =>
    text.replace(/\(\d+\)$/, ''),
  );
  const expectedTexts = expectedWords.map(({text}) => text);

  return matchSequences(expectedTexts, decodedTexts).map(index => {
    if (index === null) {
      return null;
    }
    const {w: phones = []} = decodedWords[index];
    return {
      phones: phones.map(({b: startSec, d: durationSec}) => ({
        startSec,
        durationSec,
      })),
      precedingText: decodedTexts[index - 1] ?? '',
    };
  });
}

/** The share of `words` that were heard, from 0 to 1. */
export function calculateRecognizedShare(
  words: (RecognizedWord | null)[],
): number {
  return words.filter(word => word !== null).length / words.length;
}
