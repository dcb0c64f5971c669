import { EventEmitter } from 'node:events';
import { useEffect, useMemo } from 'react';

/** Like Expo's native shared objects, it emits events and throws when it is used after `release`. */
export class SharedObjectDouble {
  isReleased = false;
  private readonly emitter = new EventEmitter();

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName, payload) {
    this.emitter.emit(eventName, payload);
  }

  release() {
    this.isReleased = true;
  }

  protected assertNotReleased() {
    if (this.isReleased)
      throw new Error('Cannot use shared object that was already released');
  }
}

/** Creates one player per `uri`, and releases it on unmount. */
export function useReleasingPlayer(createPlayer, uri) {
  const player = useMemo(() => createPlayer(uri), [createPlayer, uri]);
  useEffect(() => () => player.release(), [player]);
  return player;
}
