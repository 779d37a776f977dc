export * from './Artwork';
export type {ArtworkScrim} from './geometry/scrim';
export type {ArtworkScene, ArtworkSource} from './geometry/types';
