import {listCandidates} from '../../functions/src/scriptGenerator/personalization/listCandidates';
import {classifyThemes} from '../../functions/src/text/classifyThemes';
import {readTrainingFiles} from './readTrainingRows';
import type {TrainingRow} from './readTrainingRows';

/** Concurrent lines share encoder batches, and a chunk stays within the encoder's cache. */
const CHUNK_SIZE = 100;
const LABELS_BY_SIGN = {'+': 'relevant', '-': 'irrelevant'};

/** A line is "text|+type: phrase|-type: phrase". A slot that the line does not label gives no row. */
async function readLine(line: string): Promise<TrainingRow[]> {
  const [text, ...signedSlots] = line.split('|');
  const [themeId] = await classifyThemes(text);
  return (await listCandidates(text, themeId)).flatMap(({slot, features}) => {
    const slotName = `${slot.type}: ${slot.phrase}`;
    return Object.entries(LABELS_BY_SIGN)
      .filter(([sign]) => signedSlots.includes(sign + slotName))
      .map(([, label]) => ({
        label,
        cleanedText: `${slotName} | ${text}`,
        features,
      }));
  });
}

export async function readSlotRows(): Promise<TrainingRow[]> {
  const rows: TrainingRow[] = [];
  const lines = readTrainingFiles('slots').flatMap(({content}) =>
    content.split('\n'),
  );
  for (let start = 0; start < lines.length; start += CHUNK_SIZE) {
    const chunk = lines.slice(start, start + CHUNK_SIZE);
    rows.push(...(await Promise.all(chunk.map(readLine))).flat());
  }
  return rows;
}
