import {
  completeProgramDayContract,
  draftProgramSessionContract,
  saveReflectionContract,
  startProgramContract,
} from '@sotto/domain/practice';

import {createCallable} from '../platform/createCallable';
import type {FunctionMap} from '../platform/FunctionMap';
import {TEXT_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {completeProgramDay} from './completeProgramDay';
import {draftProgramSession} from './draftProgramSession';
import {saveReflection} from './saveReflection';
import {startProgram} from './startProgram';

export function createPracticeFunctions(services: ServerServices): FunctionMap {
  return {
    startProgram: createCallable(
      services,
      startProgramContract,
      startProgram,
      TEXT_RUNTIME,
    ),
    draftProgramSession: createCallable(
      services,
      draftProgramSessionContract,
      draftProgramSession,
      TEXT_RUNTIME,
    ),
    completeProgramDay: createCallable(
      services,
      completeProgramDayContract,
      completeProgramDay,
    ),
    saveReflection: createCallable(
      services,
      saveReflectionContract,
      saveReflection,
    ),
  };
}
