import {createInterface} from 'node:readline';

import {z} from 'zod';

export function printRow(row: object): void {
  console.log(JSON.stringify(row));
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(issue => `${issue.path.join('.')}: ${issue.message}`)
      .join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Prints one output row for each row of standard input. A bad row gives `{error}`. */
export async function transformRows<Schema extends z.ZodType>(
  rowSchema: Schema,
  transformRow: (row: z.output<Schema>) => Promise<object>,
): Promise<void> {
  for await (const line of createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    const json = line.trim();
    if (json === '') {
      continue;
    }
    try {
      printRow(await transformRow(rowSchema.parse(JSON.parse(json))));
    } catch (error) {
      printRow({error: describeError(error)});
    }
  }
}
