import type {SafetyResult} from '@sotto/domain/safety';
import type {ScriptLine, SessionFormat} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

export interface ScriptRequest {
  text: string;
  /** The user's completion of "I want to…". */
  goal?: string;
  /** Overrides the classified theme. */
  themeId?: ThemeId;
  format: SessionFormat;
  lengthMin: number;
  seed: string;
  /** Need not be screened. */
  focus?: string;
  /** Need not be screened. */
  affirmations?: string[];
  /** Oldest first. */
  heardPassageIds?: string[];
}

export type GeneratedScript = SafetyResult & {
  /** The top three, beginning with the theme that the script uses. */
  themes: ThemeId[];
  title: string;
  /** Empty for `refuse`. Authored lines only for `confirm`. */
  script: ScriptLine[];
  /** True when at least three lines besides the acknowledgement use the intention's words. */
  isPersonalized: boolean;
  passageIds: string[];
};
