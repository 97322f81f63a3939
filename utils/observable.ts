export type Unsubscribe = () => void;

type Emitter<Payload> = {
  subscribe: (listener: (payload: Payload) => void) => Unsubscribe;
  emit: (payload: Payload) => void;
};

/** A value with change notifications, in the shape that useSyncExternalStore takes. */
export type Observable<Value> = {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  getValue: () => Value;
  setValue: (value: Value) => void;
};

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
  };
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe: emitter.subscribe,
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      emitter.emit(value);
    },
  };
}
