import {emptySchema} from '../schemas';

/** A repeated call fails with `account-deleted`. */
export const deleteAccountContract = {
  name: 'deleteAccount',
  requestSchema: emptySchema,
  responseSchema: emptySchema,
};
