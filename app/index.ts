import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/deviceServices';
import { createAppUpdater } from '@/services/updates/appUpdater';

registerRootComponent(
  createApp({ ...createDeviceServices(), updater: createAppUpdater() }),
);
