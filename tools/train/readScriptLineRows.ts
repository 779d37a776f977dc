import {EVENING_PROMPTS} from '@sotto/content/eveningPrompts';
import {LESSONS} from '@sotto/content/program';

import {listAuthoredLines} from '../../functions/src/safety/authoredLines';
import {hasRiskCue} from '../../functions/src/safety/riskCues';
import {createRiskFeatures} from '../../functions/src/safety/riskFeatures';
import {cleanText} from '../../functions/src/text/cleanText';
import {convertToFirstPerson} from '../../functions/src/text/convertPerson';
import {listCatalogFiles, readCatalogFile} from '../catalog/catalogFiles';
import {embedWithCache} from './embedWithCache';
import type {TrainingRow} from './readTrainingRows';

/** Release months have no effect on a script's lines. */
const FIRST_DROP_MONTH = '2027-01';

async function cleanLines(lines: readonly string[]): Promise<string[]> {
  return (await Promise.all(lines.map(cleanText))).map(convertToFirstPerson);
}

async function readPublishedLines(): Promise<string[]> {
  const entries = await Promise.all(
    listCatalogFiles().map(filePath =>
      readCatalogFile(filePath, FIRST_DROP_MONTH),
    ),
  );
  return [
    ...EVENING_PROMPTS,
    ...entries.flatMap(({script}) => script.map(({line}) => line)),
    ...LESSONS.flatMap(({teaching, instruction, prompt}) =>
      [teaching, instruction, prompt]
        .join(' ')
        .trim()
        .split(/(?<=[.?]) /),
    ),
  ];
}

/** Authored text in the form that `screenLines` reads. Of the generator's many lines, only the cued ones. */
export async function readScriptLineRows(): Promise<TrainingRow[]> {
  const cleanedTexts = [
    ...(await cleanLines(await readPublishedLines())),
    ...(await cleanLines(listAuthoredLines())).filter(hasRiskCue),
  ];
  const embeddings = await embedWithCache(cleanedTexts);
  return cleanedTexts.map((cleanedText, index) => ({
    label: 'script_line',
    cleanedText,
    features: createRiskFeatures(cleanedText, embeddings[index]),
  }));
}
