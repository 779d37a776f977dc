import {randomUUID} from 'node:crypto';

import {getLengthLimits, sessionFormatSchema} from '@sotto/domain/scripts';
import {intentionSchema, isLengthAllowed} from '@sotto/domain/sessions';
import {themeIdSchema} from '@sotto/domain/themes';
import {Command} from 'commander';
import {z} from 'zod';

import {generateScript} from '../../../../functions/src/scriptGenerator/generateScript';
import {transformRows} from '../../jsonLines';

const rowSchema = sessionFormatSchema
  .extend({
    text: intentionSchema,
    lengthMin: z.number().int(),
    seed: z.union([z.string(), z.number()]).nullish(),
    goal: z.string().optional(),
    themeId: themeIdSchema.optional(),
    focus: z.string().optional(),
    affirmations: z.array(z.string()).optional(),
    heardPassageIds: z.array(z.string()).optional(),
  })
  .superRefine(({modality, lengthMin}, context) => {
    const {min, max} = getLengthLimits(modality);
    if (!isLengthAllowed(lengthMin, modality)) {
      context.addIssue({
        code: 'custom',
        path: ['lengthMin'],
        message: `must be from ${min} to ${max} for modality=${modality}`,
      });
    }
  });

function generateRows(): Promise<void> {
  return transformRows(rowSchema, ({modality, style, ending, seed, ...row}) =>
    generateScript({
      ...row,
      format: {
        modality,
        style: modality === 'meditation' ? style : null,
        ending: modality === 'hypnosis' ? ending : null,
      },
      seed: String(seed ?? randomUUID()),
    }),
  );
}

export const command = new Command()
  .description(
    'Screens and writes a script for each input row {text, modality, lengthMin, style?, ending?, seed?, goal?, themeId?, focus?, affirmations?, heardPassageIds?}.',
  )
  .action(generateRows);
