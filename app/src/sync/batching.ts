// How much of the queue goes in one request. A proxy's size limit, a slow uplink or one change that
// the server cannot take would fail the same batch for ever, so a batch that fails is halved.
import { MAX_BATCH_LENGTH, type PendingChange } from '@porchlight/domain';

// At three bytes a character this still passes a proxy's usual limit of 1 MB.
const MAX_BATCH_CHARACTERS = 250_000;
// About a quarter of an hour of retries, so that a passing fault needs nobody's attention.
export const MAX_FAILURES_ALONE = 20;

export class Batching {
  private maxLength = MAX_BATCH_LENGTH;
  private readonly failuresAlone = new Map<string, number>();

  next(pending: PendingChange[]): PendingChange[] {
    let size = 0;
    return pending.slice(0, this.maxLength).filter((change, index) => {
      size += JSON.stringify(change).length;
      return index === 0 || size <= MAX_BATCH_CHARACTERS;
    });
  }

  /** For a batch that failed while the server was in reach. Returns a change to give up on. */
  noteFailure(batch: PendingChange[]): PendingChange | undefined {
    const [change] = batch;
    if (!change || batch.length > 1) {
      this.maxLength = Math.ceil(batch.length / 2);
      return undefined;
    }
    const failures = (this.failuresAlone.get(change.id) ?? 0) + 1;
    this.failuresAlone.set(change.id, failures);
    if (failures < MAX_FAILURES_ALONE) return undefined;
    this.maxLength = MAX_BATCH_LENGTH;
    return change;
  }
}
