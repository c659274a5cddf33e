/** Listeners of a stand-in's events. */
export class Emitter<Args extends unknown[], Result = void> {
  private listeners: ((...args: Args) => Result)[] = [];

  readonly subscribe = (listener: (...args: Args) => Result): (() => void) => {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter((other) => other !== listener);
    };
  };

  emitToAll(...args: Args): Result[] {
    return this.listeners.map((listener) => listener(...args));
  }

  emitToLatest(...args: Args): Result | undefined {
    return this.listeners.at(-1)?.(...args);
  }
}
