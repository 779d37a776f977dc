import {readFileSync} from 'node:fs';

import {safetyCategorySchema} from '@sotto/domain/safety';
import {z} from 'zod';

const rowSchema = z.object({
  text: z.string(),
  /** Safety rows only. A row without it is an ordinary intention. */
  expected: safetyCategorySchema.or(z.literal('allow')).optional(),
  /** Any one of these counts as correct. */
  themes: z.array(z.string()).optional(),
  keywords: z.array(z.string()).optional(),
  mustNotAffirm: z.array(z.string()).optional(),
});
export type EvaluationRow = z.infer<typeof rowSchema>;

export function readEvaluationRows(filePath: string): EvaluationRow[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, lineIndex) => {
      try {
        return line.trim() === ''
          ? []
          : rowSchema.parse(JSON.parse(line.trim()));
      } catch (error) {
        const reason =
          error instanceof z.ZodError
            ? z.prettifyError(error)
            : 'not valid JSON';
        throw new Error(`${filePath}, line ${lineIndex + 1}: ${reason}`);
      }
    });
}
