import {playerSlice} from './playerSlice';
import {sessionsSlice} from './sessionsSlice';

export const playerReducers = {
  player: playerSlice.reducer,
  sessions: sessionsSlice.reducer,
};
