import {
  draftProgramSessionContract,
  getWeekNumber,
} from '@sotto/domain/practice';
import type {SessionStatus} from '@sotto/domain/sessions';

import {useOpenSession} from '../../../hooks/sessions/useOpenSession';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useToday} from '../../../hooks/useToday';
import {ROUTES} from '../../../navigation/routes';
import {callFunction} from '../../../services/server/callFunction';
import {practiceSlice} from '../../../store/practice/practiceSlice';
import {sessionsSlice} from '../../../store/sessions/sessionsSlice';
import {useAppDispatch, useAppSelector} from '../../../store/typedHooks';
import type {DayProps} from './DayProps';

export interface WeekSession {
  /** `missing` when this device has no record of the session. */
  status: SessionStatus | 'missing';
  /** Plays the session, or opens the next step toward that. */
  open: Action;
}

export function useWeekSession({enrollment, dayNumber}: DayProps): WeekSession {
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const openSession = useOpenSession();
  const session = useAppSelector(
    sessionsSlice.selectors.selectStoredSessions,
  ).find(({id}) => id === enrollment.sessionIds[getWeekNumber(dayNumber)]);

  const open = useAction(async () => {
    dispatch(practiceSlice.actions.setListenChoice({dayNumber, date: today}));
    if (session) {
      return openSession(session);
    }
    const {sessionId, isDraft} = await callFunction(
      scope,
      draftProgramSessionContract,
      {dayNumber},
    );
    navigation.navigate(
      isDraft ? ROUTES.SCRIPT_REVIEW : ROUTES.SESSION_DETAIL,
      {sessionId},
    );
  });

  return {status: session?.status ?? 'missing', open};
}
