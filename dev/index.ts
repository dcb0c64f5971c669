import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/deviceServices';
import { RecordingNotifier } from './app/recordingNotifier';
import { withGallery } from './app/withGallery';

const defaultServerUrl = process.env.EXPO_PUBLIC_API_URL;
if (!defaultServerUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Start with `npm run dev`.');
}

const notifier = new RecordingNotifier();
// Lets a debugger console read `notifier.pending` and call `notifier.trigger(id)`.
Object.assign(globalThis, { notifier });

const App = createApp({
  ...createDeviceServices(),
  defaultServerUrl,
  notifier,
});

registerRootComponent(withGallery(App));
