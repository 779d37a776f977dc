import {initializeApp} from 'firebase-admin/app';

import {PROJECT_ID} from '../environment';

export function initializeDevApp(projectId = PROJECT_ID): void {
  // With no serviceAccountId, signing a custom token asks the cloud metadata server for one.
  initializeApp({projectId, serviceAccountId: `dev@${projectId}.example`});
}
