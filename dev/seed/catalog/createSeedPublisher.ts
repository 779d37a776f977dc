import type {Publisher} from '../../../functions/src/catalog/Publisher';
import {firestoreFileStore} from '../../../functions/src/files/firestoreFileStore';
import {getDevNow} from '../../functions/createDevServices';
import {createCachedSynthesizer} from './createCachedSynthesizer';

export function createSeedPublisher(): Publisher {
  return {
    clock: {getNow: getDevNow},
    fileStore: firestoreFileStore,
    speechSynthesizer: createCachedSynthesizer(),
  };
}
