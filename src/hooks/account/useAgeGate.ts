import {isAdult} from '@sotto/domain/profile';
import {type LocalDate, localDateSchema} from '@sotto/domain/schemas';
import {getLocalDate, MINUTE_MS} from '@sotto/domain/time';

import {DEVICE_KEYS} from '../../services/account/deviceKeys';
import {getDeviceTimezone} from '../../services/account/getDeviceTimezone';
import {useDeviceServices} from '../useDeviceServices';
import {useNow} from '../useNow';
import {useStoredState} from '../useStoredState';

const storedDateSchema = localDateSchema.nullable();

export interface AgeGate {
  isLoaded: boolean;
  today: LocalDate;
  /** The adult birth date that this device was given. */
  birthDate: LocalDate | null;
  /** A refusal lasts until the refused birth date is an adult's. */
  isRefused: boolean;
  acceptBirthDate(birthDate: LocalDate): void;
  refuseBirthDate(birthDate: LocalDate): void;
}

export function useAgeGate(): AgeGate {
  const {clock} = useDeviceServices();
  const today = getLocalDate(useNow(MINUTE_MS), getDeviceTimezone(clock));
  const accepted = useStoredState(
    DEVICE_KEYS.birthDate,
    storedDateSchema,
    null,
  );
  const refused = useStoredState(
    DEVICE_KEYS.refusedBirthDate,
    storedDateSchema,
    null,
  );
  return {
    isLoaded: accepted.isLoaded && refused.isLoaded,
    today,
    birthDate: accepted.draft,
    isRefused: refused.draft !== null && !isAdult(refused.draft, today),
    acceptBirthDate: accepted.setDraft,
    refuseBirthDate: refused.setDraft,
  };
}
