import {
  getReflectionsPath,
  mergeReflections,
  type Reflection,
  reflectionSchema,
} from '@sotto/domain/practice';
import {collection, query, where} from 'firebase/firestore';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {useLocalReflections} from '../../../hooks/practice/useLocalReflections';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useQuery} from '../../../hooks/useQuery';
import type {DayProps} from './DayProps';

/** The answer to a reflect day, if it has one. */
export function useDayReflection({
  enrollment: {enrollmentId},
  dayNumber,
}: DayProps): Reflection | undefined {
  const {uid, firebase} = useAccountScope();
  const dayQuery = useMemo(
    () =>
      query(
        collection(firebase.firestore, getReflectionsPath(uid)),
        where('programDay.enrollmentId', '==', enrollmentId),
        where('programDay.dayNumber', '==', dayNumber),
      ),
    [firebase, uid, enrollmentId, dayNumber],
  );
  const {data: storedReflections = []} = useQuery(dayQuery, reflectionSchema);
  const {reflections: localReflections} = useLocalReflections();
  return mergeReflections(storedReflections, localReflections).find(
    ({programDay}) => shallowEqual(programDay, {enrollmentId, dayNumber}),
  );
}
