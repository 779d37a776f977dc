import {musicTrackSchema} from '@sotto/domain/music';
import {stockVoiceSchema} from '@sotto/domain/voices';
import {collection, orderBy, type Query, query} from 'firebase/firestore';
import {useMemo} from 'react';

import {useDeviceServices} from '../../../../hooks/useDeviceServices';
import {useQuery} from '../../../../hooks/useQuery';
import {useStoreSync} from '../../../../hooks/useStoreSync';
import {catalogSlice} from '../../../../store/catalog/catalogSlice';

function useOrderedQuery(collectionId: string): Query {
  const {firestore} = useDeviceServices().firebase;
  return useMemo(
    () => query(collection(firestore, collectionId), orderBy('order')),
    [firestore, collectionId],
  );
}

export function CatalogSync(): null {
  const voices = useQuery(useOrderedQuery('voices'), stockVoiceSchema);
  const musicTracks = useQuery(useOrderedQuery('music'), musicTrackSchema);
  useStoreSync(voices, catalogSlice.actions.setVoices);
  useStoreSync(musicTracks, catalogSlice.actions.setMusicTracks);
  return null;
}
