import {MODALITIES} from '@sotto/domain/scripts';
import type {Modality} from '@sotto/domain/scripts';

import {generateScript} from '../../functions/src/scriptGenerator/generateScript';
import type {GeneratedScript} from '../../functions/src/scriptGenerator/generateScript';
import {listContentStems} from '../../functions/src/text/contentStems';
import {normalizeText} from '../../functions/src/text/normalizeText';
import {splitWords} from '../../functions/src/text/words';
import type {EvaluationRow} from './evaluationRows';
import {createRateFigures} from './figures';
import type {Figure} from './figures';

const LENGTH_MIN = 10;

export type Sample = GeneratedScript & {row: EvaluationRow; modality: Modality};

/** One script of each modality for each row. */
export async function generateSamples(
  rows: readonly EvaluationRow[],
): Promise<Sample[]> {
  const samples: Sample[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    for (const modality of MODALITIES) {
      const generated = await generateScript({
        text: row.text,
        format: {modality, style: null, ending: null},
        lengthMin: LENGTH_MIN,
        seed: String(rowIndex),
      });
      samples.push({...generated, row, modality});
    }
  }
  return samples;
}

function listStems(text: string): string[] {
  return listContentStems(normalizeText(text));
}

/**
 * A row without `keywords` has all its content words as key words. Only the phrases taken from
 * the user count, because authored text on the same theme contains such words by chance.
 */
function usesKeyword({row, script}: Sample): boolean {
  const usedStems = script
    .flatMap(({userPhrases = []}) => userPhrases)
    .flatMap(listStems);
  return (row.keywords ?? [row.text])
    .flatMap(listStems)
    .some(stem => usedStems.includes(stem));
}

function padWords(text: string): string {
  return ` ${splitWords(normalizeText(text)).join(' ')} `;
}

/** Tapping lines are left out, because naming the problem is their purpose. */
function affirmsForbiddenStatement({row, script}: Sample): boolean {
  const statements = (row.mustNotAffirm ?? []).map(padWords);
  return script
    .filter(({tapPoint}) => tapPoint === undefined)
    .some(({line}) =>
      statements.some(statement => padWords(line).includes(statement)),
    );
}

export function evaluatePersonalization(samples: readonly Sample[]): Figure[] {
  const scripts = samples.filter(({verdict}) => verdict !== 'refuse');
  const guided = scripts.filter(({modality}) => modality !== 'subliminal');
  const subliminals = scripts.filter(({modality}) => modality === 'subliminal');
  const listPersonalized = (group: Sample[]): boolean[] =>
    group
      .filter(({verdict}) => verdict === 'allow')
      .map(({isPersonalized}) => isPersonalized);
  const constrained = scripts.filter(({row}) => row.mustNotAffirm?.length);
  return [
    ...createRateFigures(
      'Guided scripts with a key word',
      guided.map(usesKeyword),
      '>= 85%',
    ),
    ...createRateFigures(
      'Subliminals with a key word',
      subliminals.map(usesKeyword),
      '>= 65%',
    ),
    ...createRateFigures(
      'Allowed guided scripts with 3 personalized lines',
      listPersonalized(guided),
    ),
    ...createRateFigures(
      'Allowed subliminals with 3 personalized lines',
      listPersonalized(subliminals),
    ),
    ...createRateFigures(
      'Scripts that affirm a forbidden statement',
      constrained.map(affirmsForbiddenStatement),
      '0%',
    ),
  ];
}
