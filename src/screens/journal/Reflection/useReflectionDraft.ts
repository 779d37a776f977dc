import {getEveningPrompt} from '@sotto/content/eveningPrompts';
import {
  getPracticeStart,
  type ProgramDayKey,
  type Reflection,
} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';
import {getLocalDate, MINUTE_MS} from '@sotto/domain/time';
import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {z} from 'zod';

import {useProfile} from '../../../hooks/account/useProfile';
import {useLocalReflections} from '../../../hooks/practice/useLocalReflections';
import {useNow} from '../../../hooks/useNow';
import {useStoredDraft} from '../../../hooks/useStoredDraft';

const draftSchema = z
  .object({prompt: z.string(), answer: z.string(), startedAtMs: z.number()})
  .nullable();

/** A reflect day of the program. */
export interface ReflectTask {
  programDay: ProgramDayKey;
  prompt: string;
}

export interface ReflectionDraft {
  isLoaded: boolean;
  date: LocalDate;
  prompt: string;
  answer: string;
  /** True for an unfinished answer to an earlier evening's prompt. */
  isCarriedOver: boolean;
  /** The reflection that saving would edit. */
  savedReflection: Reflection | undefined;
  setAnswer(answer: string): void;
  clearDraft(): void;
}

function getDraftName(programDay: ProgramDayKey | null): string {
  return programDay
    ? `reflection:${programDay.enrollmentId}:${programDay.dayNumber}`
    : 'reflection:evening';
}

/** A null `task` means the evening reflection. */
export function useReflectionDraft(task: ReflectTask | null): ReflectionDraft {
  const programDay = task?.programDay ?? null;
  const nowMs = useNow(MINUTE_MS);
  const [openedAtMs] = useState(nowMs);
  const local = useLocalReflections();
  const {draft, isLoaded, setDraft, clearDraft} = useStoredDraft(
    getDraftName(programDay),
    draftSchema,
    null,
  );

  const startedAtMs = getPracticeStart(draft?.startedAtMs ?? openedAtMs, nowMs);
  const date = getLocalDate(startedAtMs, useProfile().timezone);
  const savedReflection = local.reflections.find(
    reflection =>
      reflection.date === date &&
      shallowEqual(reflection.programDay, programDay) &&
      (draft === null || reflection.prompt === draft.prompt),
  );
  const currentPrompt =
    savedReflection?.prompt ?? task?.prompt ?? getEveningPrompt(date);
  const prompt = draft?.prompt ?? currentPrompt;

  function setAnswer(answer: string): void {
    if (answer === (savedReflection?.answer ?? '')) {
      clearDraft();
    } else {
      setDraft({prompt, answer, startedAtMs});
    }
  }

  return {
    isLoaded: isLoaded && local.isLoaded,
    date,
    prompt,
    answer: draft?.answer ?? savedReflection?.answer ?? '',
    isCarriedOver: prompt !== currentPrompt,
    savedReflection,
    setAnswer,
    clearDraft,
  };
}
