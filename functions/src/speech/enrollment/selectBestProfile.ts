import type {CloneProfile} from '../render/cloneProfile';
import type {FittedProfile} from './fitProfile';

export function selectBestProfile(candidates: FittedProfile[]): CloneProfile {
  return candidates.reduce((best, candidate) =>
    candidate.residual < best.residual ? candidate : best,
  ).profile;
}
