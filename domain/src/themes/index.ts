import {z} from 'zod';

export const THEME_LABELS = {
  self_worth: 'Self-worth',
  anxiety: 'Anxiety',
  stress: 'Stress',
  sleep: 'Sleep',
  low_mood: 'Low mood',
  anger: 'Anger',
  grief: 'Grief',
  heartbreak: 'Heartbreak',
  relationship: 'My relationship',
  finding_love: 'Finding love',
  loneliness: 'Loneliness',
  social: 'Social confidence',
  family: 'Family',
  parenting: 'Parenting',
  boundaries: 'Boundaries',
  money: 'Money',
  career: 'Work and career',
  study: 'Study',
  focus: 'Focus',
  performance: 'Performance',
  body_image: 'Body image',
  eating: 'Eating',
  fitness: 'Fitness',
  habits: 'Habits',
  health: 'Health',
  energy: 'Energy',
  purpose: 'Purpose',
  past: 'The past',
  creativity: 'Creativity',
  trust: 'Trust',
} as const;

export type ThemeId = keyof typeof THEME_LABELS;

export const THEME_IDS = Object.keys(THEME_LABELS) as ThemeId[];

export const themeIdSchema = z.enum(THEME_IDS);
