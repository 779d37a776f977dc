import type {SectionProps} from './controls';

export function LiveSection(_props: SectionProps): null {
  return null;
}
