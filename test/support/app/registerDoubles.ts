// Replaces each package that needs native code, for every Jest test.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () => require('./doubles/reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('./doubles/flashListLayout'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./doubles/asyncStorage'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('./doubles/netInfo'),
);
jest.mock('expo-crypto', () => require('./doubles/crypto'));
jest.mock('expo-secure-store', () => require('./doubles/secureStore'));
jest.mock('@react-native-community/datetimepicker', () =>
  require('./doubles/dateTimePicker'),
);
jest.mock('expo-video', () => require('./doubles/video'));
jest.mock('expo-file-system', () => require('./doubles/fileSystem'));
jest.mock('expo-image-manipulator', () =>
  require('./doubles/imageManipulator'),
);
jest.mock('expo-audio', () => require('./doubles/audio'));
jest.mock('expo-camera', () => require('./doubles/camera'));
jest.mock('expo-haptics', () => require('./doubles/haptics'));
jest.mock('expo-keep-awake', () => require('./doubles/keepAwake'));
jest.mock('expo-linking', () => require('./doubles/linking'));
beforeEach(() => require('./doubles/captureDevices').resetCaptureDevices());
jest.mock('expo-clipboard', () => require('./doubles/clipboard'));
jest.mock('react-native-sortables', () => require('./doubles/sortables'));
jest.mock('expo-sharing', () => require('./doubles/sharing'));
jest.mock('expo-image-picker', () => require('./doubles/imagePicker'));
jest.mock('expo-document-picker', () => require('./doubles/documentPicker'));
jest.mock('expo-print', () => require('./doubles/print'));
jest.mock('expo-local-authentication', () =>
  require('./doubles/localAuthentication'),
);
jest.mock('expo-screen-capture', () => require('./doubles/screenCapture'));
