import {catalogSlice} from './catalogSlice';

export const catalogReducers = {catalog: catalogSlice.reducer};
