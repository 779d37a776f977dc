import type {SectionProps} from './controls';

export function BillingSection(_props: SectionProps): null {
  return null;
}
