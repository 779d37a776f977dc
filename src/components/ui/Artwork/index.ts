export * from './Artwork';
export type {ArtworkScene, ArtworkScrim, ArtworkSource} from './geometry/types';
