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

async function readAuthoredText(): Promise<string[]> {
  const entries = await Promise.all(
    listCatalogFiles().map(filePath =>
      readCatalogFile(filePath, FIRST_DROP_MONTH),
    ),
  );
  return [
    ...listAuthoredLines(),
    ...entries.flatMap(({script}) => script.map(({line}) => line)),
    ...LESSONS.flatMap(({teaching, instruction}) =>
      `${teaching} ${instruction}`.split(/(?<=[.?]) /),
    ),
  ];
}

/** The authored lines that `screenLines` would classify, in the form that it reads. */
export async function readScriptLineRows(): Promise<TrainingRow[]> {
  const lines = await Promise.all((await readAuthoredText()).map(cleanText));
  const cleanedTexts = lines.map(convertToFirstPerson).filter(hasRiskCue);
  const embeddings = await embedWithCache(cleanedTexts);
  return cleanedTexts.map((cleanedText, index) => ({
    label: 'script_line',
    cleanedText,
    features: createRiskFeatures(cleanedText, embeddings[index]),
  }));
}
