import type { FileStore, KeyValueStore } from '../../src/services/device/storage';

/**
 * `fail`: the call does half its work and rejects, and the app carries on.
 * `dieBefore`: the process ends just before the call, so it and all later calls have no effect.
 * `dieDuring`: the same, after the call has done half its work.
 */
export const FAULT_KINDS = ['fail', 'dieBefore', 'dieDuring'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

/** Makes one chosen call to the wrapped stores go wrong. */
export class FaultInjector {
  private remainingCallCount = Infinity;
  private kind: FaultKind = 'fail';
  /** The call that was hit, or null if the work finished first. */
  faultedCall: string | null = null;

  /** `callIndex` counts the calls made from now on. */
  armFault(kind: FaultKind, callIndex: number): void {
    this.kind = kind;
    this.remainingCallCount = callIndex;
  }

  wrapKeyValueStore(store: KeyValueStore): KeyValueStore {
    return this.wrapStore(store, { removeItems: (keys) => store.removeItems(takeFirstHalf(keys)) });
  }

  /** The partial effects are those of a phone, where neither writes nor moves are atomic. */
  wrapFileStore(files: FileStore): FileStore {
    return this.wrapStore(files, {
      writeFile: (path, content) => files.writeFile(path, takeFirstHalf(content)),
      appendBytes: (path, bytes) => files.appendBytes(path, takeFirstHalf(bytes)),
      writeRange: (path, offset, bytes) => files.writeRange(path, offset, takeFirstHalf(bytes)),
      copyFile: async (source, target) =>
        files.writeFile(target, takeFirstHalf(await files.readBytes(source))),
      movePath: (_source, target) => files.removePath(target),
      removePath: async (path) => {
        for (const { name } of takeFirstHalf(await files.listDirectory(path)))
          await files.removePath(`${path}/${name}`);
      },
    });
  }

  private wrapStore<Store extends object>(store: Store, partialEffects: Partial<Store>): Store {
    return new Proxy(store, {
      get:
        (_target, name: string) =>
        async (...args: unknown[]) => {
          if (this.faultedCall !== null && this.kind !== 'fail')
            throw new Error(`The process ended before ${name}`);
          if (this.remainingCallCount-- !== 0)
            return (Reflect.get(store, name) as AsyncMethod).apply(store, args);
          this.faultedCall = `${name}(${String(args[0])})`;
          if (this.kind !== 'dieBefore')
            await (Reflect.get(partialEffects, name) as AsyncMethod | undefined)?.(...args);
          throw new Error(`Injected fault in ${this.faultedCall}`);
        },
    });
  }
}

function takeFirstHalf<Items extends string | Uint8Array | readonly unknown[]>(
  items: Items,
): Items {
  return items.slice(0, items.length / 2) as Items;
}
