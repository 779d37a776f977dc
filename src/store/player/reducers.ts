import {playerSlice} from './playerSlice';

export const playerReducers = {player: playerSlice.reducer};
