import {
  getPhaseNumber,
  getWeekNumber,
  taskTypeSchema,
} from '@sotto/domain/practice';
import {sessionFormatSchema} from '@sotto/domain/scripts';
import {z} from 'zod';
import embodiment from './embodiment.json';
import foundation from './foundation.json';
import integration from './integration.json';
import weeks from './weeks.json';

const lessonSchema = z.object({
  title: z.string(),
  taskType: taskTypeSchema,
  teaching: z.string(),
  /** How to go about the day's task. */
  instruction: z.string(),
  /** A reflect day without one takes a prompt from the focus's theme. */
  prompt: z.string().optional(),
});
type Lesson = z.infer<typeof lessonSchema>;

const phaseSchema = z.object({
  name: z.string(),
  summary: z.string(),
  days: z.array(lessonSchema),
});
type Phase = z.infer<typeof phaseSchema>;

/** The settings of the week's personal session. */
const weekSchema = z.object({
  title: z.string(),
  format: sessionFormatSchema,
  lengthMin: z.number().int(),
  musicId: z.string(),
});
type Week = z.infer<typeof weekSchema>;

export const PHASES = z
  .array(phaseSchema)
  .parse([foundation, embodiment, integration]);
export const LESSONS = PHASES.flatMap(phase => phase.days);
export const WEEKS = z.array(weekSchema).parse(weeks);

export function getLesson(dayNumber: number): Lesson {
  return LESSONS[dayNumber - 1];
}

export function getWeek(dayNumber: number): Week {
  return WEEKS[getWeekNumber(dayNumber) - 1];
}

export function getPhase(dayNumber: number): Phase {
  return PHASES[getPhaseNumber(dayNumber) - 1];
}
