export const catalogReducers = {};
