import type {ScriptLine} from '@sotto/domain/scripts';
import {approveSessionContract, type Session} from '@sotto/domain/sessions';

import {ROUTES} from '../../navigation/routes';
import {formatCount} from '../../services/format/formatCount';
import {callFunction} from '../../services/server/callFunction';
import {useMembership} from '../account/useMembership';
import {useAccountScope} from '../useAccountScope';
import {type Action, useAction} from '../useAction';
import {useAppNavigation} from '../useAppNavigation';
import {useIsOnline} from '../useIsOnline';

interface ApprovalBlocker {
  message: string;
  icon: 'cloud-off' | 'lock' | 'sparkles';
  action?: {label: string; onPress: () => void};
}

export interface Approval extends Action<[options: {isConfirmed: boolean}]> {
  /** Why the account cannot approve the session now. */
  blocker: ApprovalBlocker | null;
}

function useApprovalBlocker(creditCost: number): ApprovalBlocker | null {
  const navigation = useAppNavigation();
  const {hasAccess, balance} = useMembership();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return {
      icon: 'cloud-off',
      message: 'Voicing needs a connection. Your script is saved.',
    };
  }
  if (!hasAccess) {
    return {
      icon: 'lock',
      message: 'Voicing a session is part of the membership.',
      action: {
        label: 'See membership',
        onPress: () => navigation.navigate(ROUTES.PAYWALL),
      },
    };
  }
  if (balance < creditCost) {
    return {
      icon: 'sparkles',
      message: `This session costs ${formatCount(creditCost, 'credit')}, and you have ${balance}. It stays in My sessions until you have more.`,
    };
  }
  return null;
}

/** Approves a draft or retries a failed session. Either spends `session.creditCost`. */
export function useApproval(session: Session, script: ScriptLine[]): Approval {
  const scope = useAccountScope();
  const blocker = useApprovalBlocker(session.creditCost);
  const action = useAction(({isConfirmed}: {isConfirmed: boolean}) =>
    callFunction(scope, approveSessionContract, {
      sessionId: session.id,
      attemptNumber: session.attemptNumber + 1,
      script,
      isConfirmed,
    }),
  );
  return {...action, blocker};
}
