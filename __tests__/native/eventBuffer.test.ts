import {createEventBuffer} from '../../src/services/native/eventBuffer';

it('delivers queued events to the first listener in order', () => {
  const buffer = createEventBuffer();
  const listener = jest.fn();
  buffer.emitEvent('first');
  buffer.emitEvent('second');

  buffer.subscribe(listener);

  expect(listener.mock.calls).toEqual([['first'], ['second']]);
});

it('does not deliver an event again after resubscribing', () => {
  const buffer = createEventBuffer();
  const listener = jest.fn();
  buffer.emitEvent('queued');
  const unsubscribe = buffer.subscribe(listener);
  buffer.emitEvent('live');

  unsubscribe();
  buffer.subscribe(listener);

  expect(listener.mock.calls).toEqual([['queued'], ['live']]);
});

it('stops delivering to a listener that unsubscribed', () => {
  const buffer = createEventBuffer();
  const listener = jest.fn();
  const unsubscribe = buffer.subscribe(listener);

  unsubscribe();
  buffer.emitEvent('event');

  expect(listener).not.toHaveBeenCalled();
});
