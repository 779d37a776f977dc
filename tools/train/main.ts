import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {Argument, Command} from 'commander';
import {format, resolveConfig} from 'prettier';

import {fitClassifier} from './fitClassifier';
import {CLASSIFIER_NAMES, readTrainingSet} from './readTrainingSet';
import type {ClassifierName} from './readTrainingSet';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../content/classifiers');
const L2_PENALTY = 0.0003;

async function trainClassifiers(names: ClassifierName[]): Promise<void> {
  for (const name of names) {
    const rows = await readTrainingSet(name);
    const filepath = path.join(OUTPUT_DIRECTORY, `${name}.json`);
    const json = JSON.stringify(fitClassifier(rows, L2_PENALTY));
    const options = await resolveConfig(filepath);
    writeFileSync(filepath, await format(json, {...options, filepath}));
    console.log(`${name}: trained on ${rows.length} rows`);
  }
}

new Command('train')
  .description('Writes content/classifiers from content/training.')
  .addArgument(
    new Argument('[names...]', 'the classifiers to train')
      .choices(CLASSIFIER_NAMES)
      .default(CLASSIFIER_NAMES, 'all'),
  )
  .action(trainClassifiers)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
