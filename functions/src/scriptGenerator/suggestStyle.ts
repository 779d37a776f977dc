import type {MeditationStyle} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

const THEME_STYLES: Partial<Record<ThemeId, MeditationStyle>> = {
  sleep: 'sleep',
  anxiety: 'calm',
  stress: 'calm',
  anger: 'calm',
  grief: 'calm',
  heartbreak: 'calm',
  health: 'calm',
  career: 'visualization',
  creativity: 'visualization',
  energy: 'visualization',
  finding_love: 'visualization',
  fitness: 'visualization',
  money: 'visualization',
  performance: 'visualization',
  study: 'visualization',
};

export function suggestStyle(themeId: ThemeId): MeditationStyle {
  return THEME_STYLES[themeId] ?? 'identity';
}
