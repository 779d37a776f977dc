import type {EpochMs} from '@sotto/domain/schemas';

import type {ReceiptVerifier} from '../billing/ReceiptVerifier';
import type {PushSender} from '../capsules/PushSender';
import type {FileStore} from '../files/FileStore';
import type {Mailer} from '../mail/Mailer';
import type {SpeechSynthesizer} from '../speech/SpeechSynthesizer';

export interface ServerClock {
  getNow(): Promise<EpochMs>;
}

export interface MasterKey {
  id: string;
  /** 32 bytes. */
  key: Buffer;
}

/** Read on use, because deployment loads the functions without their settings. */
export interface Secrets {
  getCodeHashKey(): string;
  /** The first key wraps new capsule keys. Any of them unwraps. */
  getCapsuleMasterKeys(): MasterKey[];
}

/** Everything that differs between production and a test. An entry point builds it. */
export interface ServerServices {
  clock: ServerClock;
  fileStore: FileStore;
  mailer: Mailer;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
  secrets: Secrets;
  speechSynthesizer: SpeechSynthesizer;
}
