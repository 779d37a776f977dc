import {capsulesSlice} from './capsulesSlice';
import {remindersSlice} from './remindersSlice';

export const capsuleReducers = {
  capsules: capsulesSlice.reducer,
  reminders: remindersSlice.reducer,
};
