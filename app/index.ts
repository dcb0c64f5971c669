import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/deviceServices';

registerRootComponent(createApp(createDeviceServices()));
