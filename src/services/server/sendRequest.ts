import {AppError} from '@sotto/domain/errors';
import pTimeout from 'p-timeout';

import type {DeviceServices} from '../../device/DeviceServices';
import {convertToAppError} from '../errors/convertToAppError';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Every call, one-time read and write goes through this, so each fails with an AppError and none hangs. */
export async function sendRequest<Result>(
  services: DeviceServices,
  startRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!services.network.isOnline()) {
    throw new AppError('offline', 'The device has no network connection');
  }
  try {
    return await pTimeout(startRequest(), {
      milliseconds: timeoutMs,
      message: new AppError(
        'timeout',
        `No response within timeoutMs=${timeoutMs}`,
      ),
    });
  } catch (error) {
    throw convertToAppError(error);
  }
}
