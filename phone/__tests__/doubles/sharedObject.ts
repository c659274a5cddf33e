/** The native objects that have been created and not yet released. */
export const liveObjects = new Set<SharedObject>();

/** Expo's SharedObject: an event emitter that cannot be used after `release`. */
export class SharedObject {
  private readonly subscriptions = new Set<{ name: string; listener: (event) => void }>();

  constructor() {
    liveObjects.add(this);
  }

  addListener(name: string, listener: (event) => void) {
    const subscription = { name, listener };
    this.subscriptions.add(subscription);
    return { remove: () => void this.subscriptions.delete(subscription) };
  }

  emit(eventName: string, event: object) {
    for (const { name, listener } of this.subscriptions) if (name === eventName) listener(event);
  }

  release() {
    liveObjects.delete(this);
  }

  assertLive() {
    if (!liveObjects.has(this))
      throw new Error('Cannot use shared object that was already released');
  }
}

export function findLiveObjects<Type extends SharedObject>(type: new (...args) => Type) {
  return [...liveObjects].filter((object): object is Type => object instanceof type);
}
