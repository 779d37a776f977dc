import type {FileStore} from '../files/FileStore';
import type {ServerClock} from '../platform/ServerServices';
import type {SpeechSynthesizer} from '../speech/SpeechSynthesizer';

export type CatalogSynthesizer = Pick<
  SpeechSynthesizer,
  'renderScript' | 'speakText'
>;

/** The services that publishing needs. The command line builds them without the rest of the server. */
export interface Publisher {
  clock: ServerClock;
  fileStore: FileStore;
  speechSynthesizer: CatalogSynthesizer;
}
