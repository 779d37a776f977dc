import type {SectionProps} from './controls';

export function TranscriptSection(_props: SectionProps): null {
  return null;
}
