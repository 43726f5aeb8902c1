export interface Signal<Value = void> {
  emit(value: Value): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void;
  getEmitCount(): number;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  let emitCount = 0;
  return {
    emit(value) {
      emitCount += 1;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getEmitCount: () => emitCount,
  };
}
