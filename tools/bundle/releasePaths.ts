import path from 'node:path';

import firebaseConfig from '../../firebase.json';
import {PROJECT_ROOT} from '../projectRoot';

export const RELEASE_FUNCTIONS_DIRECTORY = path.join(
  PROJECT_ROOT,
  firebaseConfig.functions.source,
);
export const FUNCTIONS_SETTINGS_FILE = path.join(
  PROJECT_ROOT,
  'functions/.env',
);
