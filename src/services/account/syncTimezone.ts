import {getUserPath} from '@sotto/domain/paths';
import {profileSchema} from '@sotto/domain/profile';
import {doc, getDoc} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';
import {getDeviceTimezone} from './getDeviceTimezone';
import {updateProfile} from './updateProfile';

/** Reads the profile from Firestore, since at launch the store's copy can predate another device's update. */
export async function syncTimezone(scope: AccountScope): Promise<void> {
  const snapshot = await sendRequest(scope, () =>
    getDoc(doc(scope.firebase.firestore, getUserPath(scope.uid))),
  );
  const profile = profileSchema.parse(snapshot.data());
  const timezone = getDeviceTimezone(scope.clock, profile.timezone);
  if (timezone !== profile.timezone) {
    await updateProfile(scope, {timezone});
  }
}
