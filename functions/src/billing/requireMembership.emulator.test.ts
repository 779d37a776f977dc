import {expect, test} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {requireMembership} from './requireMembership';

test.each(['trial', 'active', 'grace'] as const)(
  'status %s is accepted',
  async status => {
    const {uid} = await seedAccount({status});

    await expect(requireMembership(uid)).resolves.toBeUndefined();
  },
);

test.each(['none', 'expired'] as const)(
  'status %s is refused',
  async status => {
    const {uid} = await seedAccount({status});

    await expect(requireMembership(uid)).rejects.toMatchObject({
      code: 'membership-required',
    });
  },
);
