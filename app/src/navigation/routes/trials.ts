import { RecordTrialsScreen } from '@/screens/RecordTrials/RecordTrialsScreen';
import { SittingScreen } from '@/screens/Sitting/SittingScreen';

export const trialRoutes = {
  RecordTrials: {
    screen: RecordTrialsScreen,
    linking: {
      path: 'trials/:goalIds',
      parse: { goalIds: (text: string) => text.split(',') },
      stringify: { goalIds: (ids: string[]) => ids.join(',') },
    },
  },
  Sitting: {
    screen: SittingScreen,
    linking: 'sittings/:evidenceId/:studentId',
  },
};
