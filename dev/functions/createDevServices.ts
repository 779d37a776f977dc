import {firestoreFileStore} from '../../functions/src/files/firestoreFileStore';
import {createSmtpMailer} from '../../functions/src/mail/createSmtpMailer';
import type {ServerServices} from '../../functions/src/platform/ServerServices';
import type {SpeechSynthesizer} from '../../functions/src/speech/SpeechSynthesizer';
import {fakeReceiptVerifier} from '../billing/fakeReceiptVerifier';
import {LOOPBACK_HOST} from '../environment';
import {fakePushSender} from '../push/fakePushSender';
import {readServerSettings} from './serverSettings';

export const DEV_MASTER_KEYS = [
  {id: 'dev', key: Buffer.alloc(32, 'dev-capsule-master-key')},
];

export async function getDevNow(): Promise<number> {
  const {clockOffsetMs} = await readServerSettings();
  return Date.now() + clockOffsetMs;
}

function addForcedFailure(
  speechSynthesizer: SpeechSynthesizer,
): SpeechSynthesizer {
  return {
    ...speechSynthesizer,
    async renderScript(...renderArguments) {
      if ((await readServerSettings()).isRenderFailing) {
        throw new Error('The render was forced to fail: isRenderFailing=true');
      }
      return speechSynthesizer.renderScript(...renderArguments);
    },
  };
}

export function createDevServices(
  speechSynthesizer: SpeechSynthesizer,
): ServerServices {
  return {
    clock: {getNow: getDevNow},
    fileStore: firestoreFileStore,
    mailer: createSmtpMailer(() => ({
      url: `smtp://${LOOPBACK_HOST}:${process.env.SMTP_PORT}`,
      from: 'Sotto <hello@sotto.example>',
    })),
    pushSender: fakePushSender,
    receiptVerifier: fakeReceiptVerifier,
    secrets: {
      getCodeHashKey: () => 'dev-code-hash-key',
      getCapsuleMasterKeys: () => DEV_MASTER_KEYS,
    },
    speechSynthesizer: addForcedFailure(speechSynthesizer),
  };
}
