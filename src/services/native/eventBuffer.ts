import type {Unsubscribe} from '../../types/device';

export interface EventBuffer<Event> {
  emitEvent(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** An emitter that queues events while it has no listener, as at launch. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  const listeners = new Set<(event: Event) => void>();
  const queuedEvents: Event[] = [];

  return {
    emitEvent(event) {
      if (listeners.size === 0) {
        queuedEvents.push(event);
      }
      [...listeners].forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      queuedEvents.splice(0).forEach(event => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
