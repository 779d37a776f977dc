import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {
  getLengthLimits,
  scriptSchema,
  sessionFormatSchema,
} from '@sotto/domain/scripts';
import {SECOND_MS} from '@sotto/domain/time';
import {
  DEFAULT_VOICE_ID,
  STOCK_VOICE_IDS,
  type StockVoiceId,
} from '@sotto/domain/voices';
import {Command, Option} from 'commander';
import {z} from 'zod';

import {createLocalSpeechSynthesizer} from '../../../build/buildSpeechRuntime';
import {transformRows} from '../../jsonLines';

interface RenderOptions {
  voice: StockVoiceId;
  output: string;
}

const rowSchema = sessionFormatSchema.extend({
  // Editors also render resets, which are shorter than any session.
  lengthMin: z.number().positive().max(getLengthLimits('subliminal').max),
  script: scriptSchema,
});

/** The first file is `outputPath` itself. Later ones are numbered, so that none is overwritten. */
function getNumberedPath(outputPath: string, fileNumber: number): string {
  const {dir, name, ext} = path.parse(outputPath);
  return fileNumber === 1
    ? outputPath
    : path.join(dir, `${name}-${fileNumber}${ext}`);
}

async function renderRows({
  voice: voiceId,
  output,
}: RenderOptions): Promise<void> {
  await mkdir(path.dirname(output), {recursive: true});
  const synthesizer = await createLocalSpeechSynthesizer();
  let fileCount = 0;

  await transformRows(rowSchema, async ({lengthMin, script, ...format}) => {
    const startTimeMs = performance.now();
    const {audio, durationSec, timing} = await synthesizer.renderScript({
      format,
      script,
      durationSec: lengthMin * 60,
      voice: {kind: 'stock', voiceId},
    });
    const outputPath = getNumberedPath(output, ++fileCount);
    await writeFile(outputPath, audio);
    return {
      outputPath,
      durationSec,
      renderDurationSec:
        Math.round(performance.now() - startTimeMs) / SECOND_MS,
      peakMemoryMb: Math.round(process.resourceUsage().maxRSS / 1024),
      cycleDurationSec: timing.cycleDurationSec,
      lines: script.map(({line}, index) => ({line, ...timing.lines[index]})),
    };
  });
}

export const command = new Command()
  .description(
    'Voices each input row {modality, lengthMin, script, style?, ending?} as AAC in MP4.',
  )
  .addOption(
    new Option('--voice <id>', 'stock voice')
      .choices(STOCK_VOICE_IDS)
      .default(DEFAULT_VOICE_ID),
  )
  .requiredOption(
    '--output <file>',
    'audio file (.m4a); further rows add -2, -3 and so on to its name',
  )
  .action(renderRows);
