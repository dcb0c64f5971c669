import { configure } from '@testing-library/react-native';
import { resetAppState } from './doubles/appState';
import { resetAsyncStorage } from './doubles/asyncStorage';
import { resetFileSystem } from './doubles/fileSystem';
import { resetNetInfo } from './doubles/netInfo';
import { resetSecureStore } from './doubles/secureStore';
import { PHONE_WINDOW, setWindowSize } from './doubles/window';

// Screens wait for a real server, on a machine that runs other tests too.
configure({ asyncUtilTimeout: 10_000 });

// React captures a stack for every element, and Jest's default depth of 100 makes that slow.
Error.stackTraceLimit = 8;

// react-native-drawer-layout triggers this warning on import, once per test file.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (String(message).startsWith('InteractionManager has been deprecated'))
    return;
  warn(message, ...details);
};

beforeEach(() => {
  // Server responses and list layout update React at times that no test controls,
  // so an update outside `act` is expected and is not worth a warning.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetAppState();
  resetAsyncStorage();
  resetFileSystem();
  resetNetInfo();
  resetSecureStore();
  setWindowSize(PHONE_WINDOW);
});
