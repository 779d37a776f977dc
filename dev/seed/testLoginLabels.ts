export const TEST_LOGIN_LABELS = {
  new: 'New user',
  trial: 'Trial',
  member: 'Member, day 13',
  expired: 'Expired',
};

export type TestLoginName = keyof typeof TEST_LOGIN_LABELS;
