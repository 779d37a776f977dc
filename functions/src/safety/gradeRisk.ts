import {scoreMessage} from './scoreMessage';
import {screenWording} from './screenWording';

const MIN_PROBABILITY = {possible: 0.2, likely: 0.7};

export type RiskLevel = 'faint' | 'possible' | 'likely';

/** Grades a text that `screenText` flagged for self-harm. Some ordinary answers resemble it faintly. */
export async function gradeRisk(cleanedText: string): Promise<RiskLevel> {
  const {safetyCategory} = await screenWording(cleanedText);
  if (safetyCategory === 'self_harm') {
    return 'likely';
  }
  const probability = (await scoreMessage(cleanedText)).self_harm;
  if (probability >= MIN_PROBABILITY.likely) {
    return 'likely';
  }
  return probability >= MIN_PROBABILITY.possible ? 'possible' : 'faint';
}
