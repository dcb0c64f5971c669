import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/deviceServices';
import { withGallery } from './app/withGallery';

const defaultServerUrl = process.env.EXPO_PUBLIC_API_URL;
if (!defaultServerUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Start with `npm run dev`.');
}

const App = createApp({ ...createDeviceServices(), defaultServerUrl });

registerRootComponent(withGallery(App));
