export function BillingSync(): null {
  return null;
}
