import path from 'node:path';

import {onCall, onRequest} from 'firebase-functions/v2/https';

import {createFunctions} from '../../functions/src/createFunctions';
import {getReference} from '../../functions/src/platform/documents';
import {createSpeechSynthesizer} from '../../functions/src/speech/createSpeechSynthesizer';
import {createDevServices} from './createDevServices';
import {initializeDevApp} from './initializeDevApp';
import {runAllSchedules} from './runAllSchedules';

initializeDevApp();

const speechSynthesizer = createSpeechSynthesizer({
  runtimeDirectory: path.join(__dirname, 'speech'),
});
const functions = createFunctions(createDevServices(speechSynthesizer));

module.exports = {
  ...functions,

  // The emulator never fires a schedule, so the launcher calls this.
  runSchedules: onRequest({timeoutSeconds: 300}, async (_request, response) => {
    await runAllSchedules(functions);
    response.sendStatus(204);
  }),

  // The benchmarks' baseline: an empty callable with one Firestore write.
  writeBaseline: onCall(async () => {
    await getReference('dev/baseline').set({writtenAt: new Date()});
    return {};
  }),
};
