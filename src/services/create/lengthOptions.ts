import {getLengthLimits, type Modality} from '@sotto/domain/scripts';

/** The multiples of the shortest length, in minutes. */
export function listLengthOptions(modality: Modality): number[] {
  const {min, max} = getLengthLimits(modality);
  return Array.from({length: max / min}, (_, index) => min * (index + 1));
}

/** The shortest option that is at least `lengthMin`, or the longest. */
export function findLengthOption(
  lengthMin: number,
  modality: Modality,
): number {
  return (
    listLengthOptions(modality).find(optionMin => optionMin >= lengthMin) ??
    getLengthLimits(modality).max
  );
}
