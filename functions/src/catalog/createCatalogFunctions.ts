import {onDocumentWritten} from 'firebase-functions/v2/firestore';

import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import {SPEECH_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {deleteReplacedAudio} from './deleteReplacedAudio';
import {publishEditedRow} from './publishEditedRow';
import {releaseDueItems} from './releaseDueItems';
import type {CollectionId} from './sourceSchemas';

const PUBLISH_RUNTIME = {...SPEECH_RUNTIME, maxInstances: 5};

function createPublishTrigger(
  services: ServerServices,
  collectionId: CollectionId,
): object {
  return onDocumentWritten(
    {...PUBLISH_RUNTIME, document: `${collectionId}/{id}`},
    async ({data, params}) => {
      await publishEditedRow(services, collectionId, params.id);
      if (data) {
        await deleteReplacedAudio(services, data.before);
      }
    },
  );
}

export function createCatalogFunctions(services: ServerServices): FunctionMap {
  return {
    publishLibraryItem: createPublishTrigger(services, 'libraryItems'),
    publishResetClip: createPublishTrigger(services, 'resetClips'),
    publishLiveSession: createPublishTrigger(services, 'liveSessions'),
    publishLiveEvent: createPublishTrigger(services, 'liveEvents'),
    releaseMonthlyDrops: createSchedule(services, '0 * * * *', ({nowMs}) =>
      releaseDueItems(nowMs),
    ),
  };
}
