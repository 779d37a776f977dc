import type {SectionProps} from './controls';

export function RecorderSection(_props: SectionProps): null {
  return null;
}
