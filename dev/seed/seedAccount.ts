import {randomUUID} from 'node:crypto';

import type {EntitlementStatus} from '@sotto/domain/entitlement';
import {getUserPath} from '@sotto/domain/paths';
import {getAuth} from 'firebase-admin/auth';

import {getReference} from '../../functions/src/platform/documents';
import {seedMembership} from '../billing/seedMembership';
import {getDevNow} from '../functions/createDevServices';

const AFFIRMATIONS = [
  'My voice belongs in every room I enter.',
  'I take my time when I speak.',
  'I am learning to trust what I think.',
];

export interface AccountOptions {
  status?: EntitlementStatus;
  /** Defaults to what the status has granted. */
  balance?: number;
  email?: string;
  focus?: string;
  timezone?: string;
}

interface SeededAccount {
  uid: string;
  email: string;
}

/** Creates an Auth user who has not been through onboarding. */
export async function seedAuthUser(
  email = `${randomUUID()}@sotto.example`,
): Promise<SeededAccount> {
  const {uid} = await getAuth().createUser({email, emailVerified: true});
  return {uid, email};
}

/** Creates an onboarded account. By default it is a new trial, with 30 credits. */
export async function seedAccount({
  status = 'trial',
  balance,
  email,
  focus = 'Trust my voice and say what I think at work.',
  timezone = 'UTC',
}: AccountOptions = {}): Promise<SeededAccount> {
  const account = await seedAuthUser(email);
  const nowMs = await getDevNow();
  await getReference(getUserPath(account.uid)).set({
    birthDate: '1990-04-12',
    focus,
    timezone,
    reminderTime: null,
    reflectionReminderTime: null,
    createdAt: new Date(nowMs),
  });
  const affirmations = getReference(getUserPath(account.uid)).collection(
    'affirmations',
  );
  await Promise.all(
    AFFIRMATIONS.map((text, order) =>
      affirmations.add({text, order, showInWidget: true}),
    ),
  );
  await seedMembership({uid: account.uid, status, balance, nowMs});
  return account;
}
