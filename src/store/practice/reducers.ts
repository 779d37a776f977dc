import {practiceSlice} from './practiceSlice';

export const practiceReducers = {practice: practiceSlice.reducer};
