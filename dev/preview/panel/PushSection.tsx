import type {SectionProps} from './controls';

export function PushSection(_props: SectionProps): null {
  return null;
}
