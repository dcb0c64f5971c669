import { CaptureScreen } from '@/screens/Capture/CaptureScreen';

export const captureRoutes = {
  Capture: { screen: CaptureScreen, linking: 'capture' },
};
