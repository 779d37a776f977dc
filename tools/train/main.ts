import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {format, resolveConfig} from 'prettier';

import {fitClassifier} from './fitClassifier';
import type {TrainingRow} from './fitClassifier';
import {readTrainingRows} from './readTrainingRows';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../content/classifiers');
const L2_PENALTY = 0.0003;

async function trainClassifier(
  name: string,
  rows: TrainingRow[],
): Promise<void> {
  const filepath = path.join(OUTPUT_DIRECTORY, `${name}.json`);
  const json = JSON.stringify(fitClassifier(rows, L2_PENALTY));
  const options = await resolveConfig(filepath);
  writeFileSync(filepath, await format(json, {...options, filepath}));
  console.log(`${name}: trained on ${rows.length} rows`);
}

function relabelRows(rows: TrainingRow[], label: string): TrainingRow[] {
  return rows.map(row => ({...row, label}));
}

/** Every ordinary intention is a negative row for both the safety and the goal classifier. */
async function main(): Promise<void> {
  const themeRows = await readTrainingRows('themes');
  const safetyRows = await readTrainingRows('safety');
  const goalRows = await readTrainingRows('goals');
  const replyRows = await readTrainingRows('replies');
  const allowedRows = safetyRows.filter(({label}) => label === 'allow');
  const harmlessRows = goalRows.filter(({label}) => label === 'harmless');

  await trainClassifier('themes', themeRows);
  await trainClassifier('replies', replyRows);
  await trainClassifier('safety', [
    ...safetyRows,
    ...relabelRows([...themeRows, ...harmlessRows, ...replyRows], 'ordinary'),
  ]);
  await trainClassifier('goals', [
    ...goalRows,
    ...relabelRows([...themeRows, ...allowedRows], 'ordinary'),
  ]);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
