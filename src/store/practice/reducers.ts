export const practiceReducers = {};
