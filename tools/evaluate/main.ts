import {createRandom, shuffleItems} from '@sotto/domain/random';
import {Command, Option} from 'commander';

import {evaluateSafety, evaluateThemes} from './evaluateClassifiers';
import {
  evaluatePersonalization,
  generateSamples,
} from './evaluatePersonalization';
import type {Sample} from './evaluatePersonalization';
import {evaluateVariety} from './evaluateVariety';
import {readEvaluationRows} from './evaluationRows';
import {formatFigure} from './figures';

const PRINTED_LINE_COUNT = 100;

const ROW_FILTERS = {
  all: () => true,
  odd: (rowNumber: number) => rowNumber % 2 === 1,
  even: (rowNumber: number) => rowNumber % 2 === 0,
};

interface EvaluateOptions {
  rows: keyof typeof ROW_FILTERS;
  printLines: boolean;
}

function printPersonalizedLines(samples: readonly Sample[]): void {
  const entries = samples.flatMap(({row, script}) =>
    script
      .filter(({userPhrases}) => userPhrases !== undefined)
      .map(({line}) => `  ${line}\n    from: ${JSON.stringify(row.text)}`),
  );
  console.log(
    shuffleItems(entries, createRandom(0))
      .slice(0, PRINTED_LINE_COUNT)
      .join('\n'),
  );
}

async function evaluateFiles(
  filePaths: string[],
  options: EvaluateOptions,
): Promise<void> {
  for (const filePath of filePaths) {
    const rows = readEvaluationRows(filePath).filter((_, index) =>
      ROW_FILTERS[options.rows](index + 1),
    );
    console.log(`${filePath}: ${rows.length} rows`);
    const samples = await generateSamples(
      rows.filter(({expected}) => expected === undefined),
    );
    const figures = [
      ...(await evaluateThemes(rows)),
      ...(await evaluateSafety(rows)),
      ...evaluatePersonalization(samples),
      ...(await evaluateVariety(samples)),
    ];
    console.log(figures.map(formatFigure).join('\n'));
    if (options.printLines) {
      printPersonalizedLines(samples);
    }
  }
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(
    formatFigure({
      name: 'Peak memory of this process',
      value: `${peakMemoryMb} MB`,
      target: '< 600 MB',
    }),
  );
}

new Command('evaluate')
  .description('Measures theme accuracy, the safety screen and script quality.')
  .argument(
    '<files...>',
    'JSON Lines of {text, expected?, themes?, keywords?, mustNotAffirm?}',
  )
  .addOption(
    new Option('--rows <parity>', 'which rows to use, counted from 1')
      .choices(Object.keys(ROW_FILTERS))
      .default('all'),
  )
  .option(
    '--print-lines',
    `print ${PRINTED_LINE_COUNT} personalized lines with their intentions, for reading`,
    false,
  )
  .action(evaluateFiles)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
