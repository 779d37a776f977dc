import type {SectionProps} from './controls';

export function PlatformSignInSection(_props: SectionProps): null {
  return null;
}
