import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {cleanText} from '../../functions/src/text/cleanText';
import {createFeatures} from '../../functions/src/text/linearClassifier';
import type {TextFeatures} from '../../functions/src/text/linearClassifier';
import {embedWithCache} from './embedWithCache';

const TRAINING_DIRECTORY = path.join(__dirname, '../../content/training');

export interface TrainingRow {
  label: string;
  cleanedText: string;
  features: TextFeatures;
}

/** Reads content/training/`name`, which has one file for each label and one row on each line. */
export async function readTrainingRows(name: string): Promise<TrainingRow[]> {
  const directory = path.join(TRAINING_DIRECTORY, name);
  const rows: TrainingRow[] = [];
  for (const fileName of readdirSync(directory).sort()) {
    const label = path.basename(fileName, '.txt');
    const texts = readFileSync(path.join(directory, fileName), 'utf8')
      .trim()
      .split('\n');
    const cleanedTexts = await Promise.all(texts.map(cleanText));
    const embeddings = await embedWithCache(cleanedTexts);
    cleanedTexts.forEach((cleanedText, index) => {
      const features = createFeatures(cleanedText, embeddings[index]);
      rows.push({label, cleanedText, features});
    });
  }
  return rows;
}
