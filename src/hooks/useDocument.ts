import {useCallback} from 'react';
import type {z} from 'zod';

import {type Observer, watchDocument} from '../services/server/listeners';
import {useDeviceServices} from './useDeviceServices';
import {type Resource, useSubscription} from './useSubscription';

export function useDocument<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): Resource<z.output<Schema> | null> {
  const {firestore} = useDeviceServices().firebase;
  return useSubscription(
    useCallback(
      (observer: Observer<z.output<Schema> | null>) =>
        watchDocument(firestore, path, schema, observer),
      [firestore, path, schema],
    ),
  );
}
