import {MEMBERSHIP_PRODUCT_ID} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';
import {Linking, Platform} from 'react-native';

const SUBSCRIPTION_PAGE_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : `https://play.google.com/store/account/subscriptions?sku=${MEMBERSHIP_PRODUCT_ID}&package=app.sotto`;

/** The store's own page, where a subscriber cancels or changes the payment method. */
export async function openSubscriptionPage(): Promise<void> {
  try {
    await Linking.openURL(SUBSCRIPTION_PAGE_URL);
  } catch {
    throw new AppError(
      'store-unavailable',
      `No app opens url=${SUBSCRIPTION_PAGE_URL}`,
    );
  }
}
