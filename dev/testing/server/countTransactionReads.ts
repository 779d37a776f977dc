import {Transaction} from 'firebase-admin/firestore';
import {vi} from 'vitest';

/** The number of read requests that `runTask` makes inside transactions. */
export async function countTransactionReads(runTask: () => Promise<unknown>) {
  const spies = [
    vi.spyOn(Transaction.prototype, 'get'),
    vi.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    await runTask();
    return spies.reduce((count, spy) => count + spy.mock.calls.length, 0);
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
}
