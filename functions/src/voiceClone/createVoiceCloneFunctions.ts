import {
  deleteVoiceCloneContract,
  submitVoiceCloneContract,
} from '@sotto/domain/voiceClone';
import {onDocumentCreated} from 'firebase-functions/v2/firestore';

import {createServerContext} from '../platform/context';
import {createCallable} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import {FILE_RUNTIME, SPEECH_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {closeDeadSubmissions} from './closeSubmission';
import {deleteVoiceClone} from './deleteVoiceClone';
import {runEnrollmentJob} from './runEnrollmentJob';
import {getEnrollmentJobPath, submissionSchema} from './submission';
import {submitVoiceClone} from './submitVoiceClone';

export function createVoiceCloneFunctions(
  services: ServerServices,
): FunctionMap {
  return {
    submitVoiceClone: createCallable(
      services,
      submitVoiceCloneContract,
      submitVoiceClone,
      FILE_RUNTIME,
    ),
    deleteVoiceClone: createCallable(
      services,
      deleteVoiceCloneContract,
      deleteVoiceClone,
    ),
    runEnrollmentJob: onDocumentCreated(
      {
        ...SPEECH_RUNTIME,
        document: getEnrollmentJobPath({
          uid: '{uid}',
          submissionId: '{submissionId}',
        }),
      },
      async event =>
        runEnrollmentJob(
          await createServerContext(services),
          submissionSchema.parse(event.params),
        ),
    ),
    closeDeadSubmissions: createSchedule(
      services,
      'every 2 minutes',
      closeDeadSubmissions,
    ),
  };
}
