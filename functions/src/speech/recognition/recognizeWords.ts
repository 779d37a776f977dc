import path from 'node:path';

import {DECOY_WORDS} from '@sotto/content/pronunciation';
import {createRandom, pickNumber} from '@sotto/domain/random';
import type {Decoder, Segment} from 'soundswallower';

import {createLoader} from '../../text/createLoader';
import {convertDbToGain, measurePower} from '../signal/levels';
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
// Without these two penalties, slow or noisy speech decodes as a string of short decoys.
const DECOY_WEIGHT = '/0.00000001/';
const WORD_INSERTION_PENALTY = 0.05;
/** The noise's peak, relative to the recording's root-mean-square level. */
const NOISE_FLOOR_DB = -30;
/** Such as "<sil>" and "[NOISE]". */
const FILLER_WORD = /^[^a-z]/;

/** Decoding is synchronous, so concurrent callers in a thread can share one decoder. */
const loadDecoder = createLoader(createDecoder);

async function createDecoder(): Promise<Decoder> {
  // The package is an ES module that locates its WebAssembly file through import.meta.
  const {default: createSoundSwallower} = await import('soundswallower');
  const packageDirectory = path.dirname(require.resolve('soundswallower'));
  const soundSwallower = await createSoundSwallower();
  const decoder = new soundSwallower.Decoder({
    hmm: path.join(packageDirectory, 'model/en-us'),
    samprate: SAMPLE_RATE_HZ,
    wip: WORD_INSERTION_PENALTY,
    loglevel: 'FATAL',
  });
  await decoder.initialize();
  return decoder;
}

/**
 * Accepts decoys and runs of expected words in any order, so a skipped, repeated or extra word costs
 * only itself. A run pays the grammar's penalty once, which favors the words in their right order.
 */
function createGrammar(
  expectedTexts: string[],
  competingPhrases: string[],
): string {
  const runs = expectedTexts.flatMap((_, index) =>
    RUN_LENGTHS.map(length =>
      expectedTexts.slice(index, index + length).join(' '),
    ),
  );
  const decoys = DECOY_WORDS.map(word => `${DECOY_WEIGHT} ${word}`);
  const alternatives = [...new Set(runs), ...competingPhrases, ...decoys].join(
    ' | ',
  );
  return `#JSGF V1.0; grammar speech; public <speech> = (${alternatives})+;`;
}

/** The acoustic model fails on the near-digital silence of synthesis and of phones' noise gates. */
function addNoiseFloor(samples: Float32Array): Float32Array {
  const random = createRandom('noise floor');
  const amplitude =
    Math.sqrt(measurePower(samples)) * convertDbToGain(NOISE_FLOOR_DB);
  return samples.map(
    sample => sample + pickNumber(-amplitude, amplitude, random),
  );
}

function addUnknownWords(decoder: Decoder, words: Word[]): void {
  for (const {text, phones} of words) {
    if (!decoder.lookup_word(text)) {
      decoder.add_words([text, phones.map(removeStress).join(' ')]);
    }
  }
}

function decodeWords(
  decoder: Decoder,
  samples: Float32Array,
  grammar: string,
): Segment[] {
  decoder.set_grammar(grammar);
  decoder.start();
  decoder.process_audio(addNoiseFloor(samples), false, true);
  decoder.stop();
  return decoder.get_text()
    ? (decoder.get_alignment({align_level: 1}).w ?? [])
    : [];
}

/**
 * Finds `expectedWords`, in order, in mono `samples` at SAMPLE_RATE_HZ. A word that is not heard is
 * null. `competingPhrases` are recognized as readily as the expected words, unlike the decoys.
 */
export async function recognizeWords(
  samples: Float32Array,
  expectedWords: Word[],
  competingPhrases: string[] = [],
): Promise<(RecognizedWord | null)[]> {
  const decoder = await loadDecoder();
  addUnknownWords(decoder, expectedWords);
  const expectedTexts = expectedWords.map(({text}) => text);
  const grammar = createGrammar(expectedTexts, competingPhrases);
  const decodedWords = decodeWords(decoder, samples, grammar).filter(
    ({t: text}) => !FILLER_WORD.test(text),
  );
  // Alternative pronunciations are numbered, as in "the(2)".
  const decodedTexts = decodedWords.map(({t: text}) =>
    text.replace(/\(\d+\)$/, ''),
  );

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
