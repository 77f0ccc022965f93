export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

interface Transfer {
  controller: AbortController;
  consumers: Set<TransferOptions>;
  path: Promise<string>;
}

/**
 * Returns a function whose concurrent calls with one `key` share a transfer, such as the viewer's
 * and a download's. The transfer is aborted once every caller's `signal` is.
 */
export function createSharedTransfers() {
  const transfers = new Map<string, Transfer>();

  function startTransfer(key: string, runTransfer: (options: TransferOptions) => Promise<string>) {
    const controller = new AbortController();
    const consumers = new Set<TransferOptions>();
    const path = runTransfer({
      signal: controller.signal,
      onProgress: fraction => consumers.forEach(consumer => consumer.onProgress(fraction)),
    }).finally(() => {
      if (transfers.get(key)?.controller === controller) transfers.delete(key);
    });
    const transfer = { controller, consumers, path };
    transfers.set(key, transfer);
    return transfer;
  }

  return async function joinTransfer(
    key: string,
    consumer: TransferOptions,
    runTransfer: (options: TransferOptions) => Promise<string>,
  ): Promise<string> {
    if (consumer.signal.aborted) throw new Error(`transfer "${key}" was aborted before its start`);
    const { controller, consumers, path } = transfers.get(key) ?? startTransfer(key, runTransfer);

    function leaveTransfer() {
      consumers.delete(consumer);
      if (consumers.size > 0) return;
      transfers.delete(key);
      controller.abort();
    }

    consumers.add(consumer);
    consumer.signal.addEventListener('abort', leaveTransfer);
    return path.finally(() => consumer.signal.removeEventListener('abort', leaveTransfer));
  };
}
