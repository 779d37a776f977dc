// The fields that an editor writes, in a file's front matter or in a database row.
import {MUSIC_TRACKS} from '@sotto/content/music';
import {monthSchema, RESET_CATEGORIES} from '@sotto/domain/catalog';
import {LIVE_SLOTS, startsAtSchema} from '@sotto/domain/live';
import {DEFAULT_MUSIC_ID} from '@sotto/domain/music';
import {createTextSchema} from '@sotto/domain/schemas';
import {
  HYPNOSIS_ENDINGS,
  MEDITATION_STYLES,
  MODALITIES,
} from '@sotto/domain/scripts';
import {sessionTitleSchema} from '@sotto/domain/sessions';
import {STOCK_VOICE_IDS} from '@sotto/domain/voices';
import {Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';

/** Ignores case and surrounding spaces, and reads an inner space as a hyphen. */
function createChoiceSchema<Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice> {
  return z
    .string()
    .transform(text =>
      text
        .trim()
        .toLowerCase()
        .replace(/[\s_]+/g, '-'),
    )
    .pipe(z.literal(choices, `must be one of ${choices.join(', ')}`));
}

export const flagSchema = z
  .union([z.boolean(), z.stringbool()], 'must be true or false')
  .default(false);
const lengthSchema = z.coerce.number('must be a number').nullish();

/** A full date stands for its month. */
const releaseMonthSchema = z
  .string('must be text, as YYYY-MM')
  .transform(text => text.trim().replace(/^(\d{4}-\d\d)-\d\d$/, '$1'))
  .pipe(monthSchema);

const commonFieldsSchema = z.object({
  title: sessionTitleSchema,
  description: createTextSchema({min: 0, max: 300}).default(''),
  modality: createChoiceSchema(MODALITIES).default('meditation'),
  style: createChoiceSchema(MEDITATION_STYLES).nullable().default(null),
  ending: createChoiceSchema(HYPNOSIS_ENDINGS).nullable().default(null),
  voiceId: createChoiceSchema(STOCK_VOICE_IDS).nullable().default(null),
  musicId: createChoiceSchema(MUSIC_TRACKS.map(track => track.id))
    .nullable()
    .default(DEFAULT_MUSIC_ID),
});
const listedFieldsSchema = commonFieldsSchema.extend({isHidden: flagSchema});

/** By collection id: the fields that are stored in the published row. */
export const ROW_FIELD_SCHEMAS = {
  libraryItems: listedFieldsSchema.extend({
    releaseMonth: releaseMonthSchema.nullable().default(null),
  }),
  resetClips: listedFieldsSchema.extend({
    category: createChoiceSchema(RESET_CATEGORIES),
  }),
  liveSessions: listedFieldsSchema.extend({
    slot: createChoiceSchema(LIVE_SLOTS),
  }),
  liveEvents: commonFieldsSchema.extend({
    startsAt: startsAtSchema.transform(timeMs => Timestamp.fromMillis(timeMs)),
  }),
};

export type CollectionId = keyof typeof ROW_FIELD_SCHEMAS;
export type RowFields = z.output<(typeof ROW_FIELD_SCHEMAS)[CollectionId]>;

/** The fields that only control how audio is made. */
export const scriptFieldsSchema = z.object({
  script: z.union(
    [z.string(), z.array(z.string()).transform(lines => lines.join('\n'))],
    'is required, as text or an array of lines',
  ),
  lengthMin: lengthSchema,
  lengthSec: lengthSchema,
  isConfirmed: flagSchema,
});

/** Throws one message that names every invalid field. */
export function parseSource<Schema extends z.ZodType>(
  schema: Schema,
  source: unknown,
): z.output<Schema> {
  const result = schema.safeParse(source, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('; '),
    );
  }
  return result.data;
}
