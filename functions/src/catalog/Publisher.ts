import type {ServerServices} from '../platform/ServerServices';

/** The services that publishing needs. The command line builds them without the rest of the server. */
export type Publisher = Pick<
  ServerServices,
  'clock' | 'fileStore' | 'speechSynthesizer'
>;
