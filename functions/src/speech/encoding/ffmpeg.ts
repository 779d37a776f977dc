import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import ffmpeg from '@ffmpeg-installer/ffmpeg';

const TIMEOUT_MS = 120_000;

/** Command-line options without their leading dash. */
type FfmpegOptions = Record<string, string | number>;

function formatOptions(options: FfmpegOptions): string[] {
  return Object.entries(options).flatMap(([name, value]) => [
    `-${name}`,
    String(value),
  ]);
}

/** Converts through temporary files, because MP4 needs seekable input and output. */
export async function runFfmpeg(
  input: NodeJS.ArrayBufferView,
  inputOptions: FfmpegOptions,
  outputOptions: FfmpegOptions,
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'sotto-audio-'));
  const inputPath = path.join(directory, 'input');
  const outputPath = path.join(directory, 'output');
  try {
    await writeFile(inputPath, input);
    await promisify(execFile)(
      ffmpeg.path,
      [
        '-nostdin',
        ...formatOptions({
          loglevel: 'fatal',
          protocol_whitelist: 'file',
          ...inputOptions,
          i: inputPath,
        }),
        ...formatOptions(outputOptions),
        outputPath,
      ],
      {timeout: TIMEOUT_MS, killSignal: 'SIGKILL'},
    );
    return await readFile(outputPath);
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}

/** True when ffmpeg ran and refused its input, as opposed to failing to start. */
export function isInvalidInputError(error: unknown): boolean {
  return error instanceof Error && 'signal' in error;
}
