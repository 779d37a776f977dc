import {writeFileSync} from 'node:fs';
import path from 'node:path';

import type {Classifier} from '@sotto/content/classifiers';
import {Argument, Command} from 'commander';
import {format, resolveConfig} from 'prettier';

import {crossValidate, FOLD_COUNT} from './crossValidate';
import {fitClassifier} from './fitClassifier';
import {FIT_OPTIONS} from './fitOptions';
import {printPredictions} from './printPredictions';
import {CLASSIFIER_NAMES, readTrainingSet} from './readTrainingSet';
import type {ClassifierName} from './readTrainingSet';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../content/classifiers');

async function writeClassifier(
  name: ClassifierName,
  classifier: Classifier<string>,
): Promise<void> {
  const filepath = path.join(OUTPUT_DIRECTORY, `${name}.json`);
  const options = await resolveConfig(filepath);
  const json = JSON.stringify(classifier);
  writeFileSync(filepath, await format(json, {...options, filepath}));
}

async function trainClassifiers(
  names: ClassifierName[],
  options: {crossValidate?: boolean},
): Promise<void> {
  for (const name of names) {
    const rows = await readTrainingSet(name);
    if (options.crossValidate) {
      printPredictions(crossValidate(rows, FIT_OPTIONS[name]));
      console.log(`${name}: cross-validated on ${rows.length} rows`);
    } else {
      await writeClassifier(name, fitClassifier(rows, FIT_OPTIONS[name]));
      console.log(`${name}: trained on ${rows.length} rows`);
    }
  }
}

new Command('train')
  .description('Writes content/classifiers from content/training.')
  .addArgument(
    new Argument('[names...]', 'the classifiers to train')
      .choices(CLASSIFIER_NAMES)
      .default(CLASSIFIER_NAMES, 'all'),
  )
  .option(
    '--cross-validate',
    `print the errors and figures of a ${FOLD_COUNT}-fold cross-validation, and write no weights`,
  )
  .action(trainClassifiers)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
