import {getAuth, type UserRecord} from 'firebase-admin/auth';

/** Call only after the caller has proved control of `email`. */
export async function findOrCreateUser(email: string): Promise<UserRecord> {
  const auth = getAuth();
  const existingUser = (await auth.getUsers([{email}])).users.at(0);
  if (existingUser?.emailVerified) {
    return existingUser;
  }
  if (existingUser) {
    // Whoever claimed the address without proof still holds that user's credentials.
    // The Admin SDK cannot remove an address, so it gets one in a reserved domain.
    await auth.updateUser(existingUser.uid, {
      email: `${existingUser.uid}@detached.invalid`,
    });
  }
  return auth.createUser({email, emailVerified: true});
}
