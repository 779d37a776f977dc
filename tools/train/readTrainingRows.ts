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

/** The files of content/training/`directoryName`, in alphabetical order. */
export function readTrainingFiles(
  directoryName: string,
): {name: string; content: string}[] {
  const directory = path.join(TRAINING_DIRECTORY, directoryName);
  return readdirSync(directory)
    .sort()
    .map(fileName => ({
      name: path.basename(fileName, '.txt'),
      content: readFileSync(path.join(directory, fileName), 'utf8').trim(),
    }));
}

export async function createTrainingRows(
  entries: readonly {label: string; text: string}[],
): Promise<TrainingRow[]> {
  const cleanedTexts = await Promise.all(
    entries.map(({text}) => cleanText(text)),
  );
  const embeddings = await embedWithCache(cleanedTexts);
  return cleanedTexts.map((cleanedText, index) => ({
    label: entries[index].label,
    cleanedText,
    features: createFeatures(cleanedText, embeddings[index]),
  }));
}

/** Reads a directory that has one file for each label and one row on each line. */
export async function readTrainingRows(
  directoryName: string,
): Promise<TrainingRow[]> {
  const rows: TrainingRow[] = [];
  for (const {name, content} of readTrainingFiles(directoryName)) {
    const entries = content.split('\n').map(text => ({label: name, text}));
    rows.push(...(await createTrainingRows(entries)));
  }
  return rows;
}
