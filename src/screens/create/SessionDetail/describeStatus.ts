import type {Session} from '@sotto/domain/sessions';

import {formatCount} from '../../../services/format/formatCount';

interface StatusText {
  headline: string;
  detail: string;
}

export function describeStatus({status, creditCost}: Session): StatusText {
  switch (status) {
    case 'draft':
      return {
        headline: 'Still a draft',
        detail: 'Nothing is voiced until you approve the script.',
      };
    case 'rendering':
      return {
        headline: 'Voicing your script',
        detail:
          'You don’t have to wait here. It will be in My sessions when it’s done.',
      };
    case 'ready':
      return {
        headline: 'Ready to play',
        detail: 'Find somewhere comfortable, and begin whenever you like.',
      };
    case 'failed':
      return {
        headline: 'We couldn’t finish this one',
        detail:
          creditCost === 0
            ? 'It doesn’t count against your program, and your script is just as you left it.'
            : `${formatCount(creditCost, 'credit')} returned to your balance. Your script is just as you left it.`,
      };
  }
}
