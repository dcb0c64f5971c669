function createState(isConnected: boolean) {
  return {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
    isInternetReachable: isConnected,
  };
}

type Listener = (state: ReturnType<typeof createState>) => void;

const listeners = new Set<Listener>();
let currentState = createState(true);

/** Changes only what NetInfo reports. It does not block requests. */
export function setNetInfoConnected(isConnected: boolean) {
  currentState = createState(isConnected);
  for (const listener of [...listeners]) listener(currentState);
}

export function resetNetInfo() {
  listeners.clear();
  currentState = createState(true);
  configure.mockClear();
}

export const configure = jest.fn();

export async function fetch() {
  return currentState;
}

/** Like the library, reports the current state to each new listener. */
export function addEventListener(listener: Listener) {
  listeners.add(listener);
  listener(currentState);
  return () => {
    listeners.delete(listener);
  };
}

export default { configure, fetch, refresh: fetch, addEventListener };
