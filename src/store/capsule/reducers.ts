export const capsuleReducers = {};
