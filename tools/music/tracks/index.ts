import type {Composition} from '../Composition';
import {binauralDrone} from './binauralDrone';
import {brownNoise} from './brownNoise';
import {nightStrings} from './nightStrings';
import {ocean} from './ocean';
import {rain} from './rain';
import {singingBowls} from './singingBowls';
import {slowPiano} from './slowPiano';
import {warmPads} from './warmPads';

/** Keyed by the ids in content/music/tracks.json. */
export const COMPOSITIONS: Record<string, Composition> = {
  'warm-pads': warmPads,
  'slow-piano': slowPiano,
  'night-strings': nightStrings,
  'singing-bowls': singingBowls,
  rain,
  ocean,
  'brown-noise': brownNoise,
  'binaural-drone': binauralDrone,
};
