import path from 'node:path';

import {initializeApp} from 'firebase-admin/app';
import {onInit} from 'firebase-functions/v2/core';

import {releaseReceiptVerifier} from './billing/ReceiptVerifier';
import {releasePushSender} from './capsules/PushSender';
import {createFunctions} from './createFunctions';
import {firestoreFileStore} from './files/firestoreFileStore';
import {createSmtpMailer} from './mail/createSmtpMailer';
import {declareSettings, parseSettings, type Settings} from './settings';
import {createSpeechSynthesizer} from './speech/createSpeechSynthesizer';

initializeApp();
declareSettings();

// Assigned when an instance starts, before its first request.
let settings: Settings;
onInit(() => {
  settings = parseSettings(process.env);
});

module.exports = createFunctions({
  clock: {getNow: async () => Date.now()},
  fileStore: firestoreFileStore,
  mailer: createSmtpMailer(() => ({
    url: settings.SMTP_URL,
    from: settings.MAIL_FROM,
  })),
  pushSender: releasePushSender,
  receiptVerifier: releaseReceiptVerifier,
  secrets: {
    getCodeHashKey: () => settings.CODE_HASH_KEY,
    getCapsuleMasterKeys: () => settings.CAPSULE_MASTER_KEYS,
  },
  speechSynthesizer: createSpeechSynthesizer({
    runtimeDirectory: path.join(__dirname, 'speech'),
  }),
});
