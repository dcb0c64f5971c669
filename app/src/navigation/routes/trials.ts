import { RecordTrialsScreen } from '@/screens/RecordTrials/RecordTrialsScreen';
import { SittingScreen } from '@/screens/Sitting/SittingScreen';
import { parseIds, stringifyIds } from './idLists';

export const trialRoutes = {
  RecordTrials: {
    screen: RecordTrialsScreen,
    linking: {
      path: 'trials/:goalIds',
      parse: { goalIds: parseIds },
      stringify: { goalIds: stringifyIds },
    },
  },
  Sitting: {
    screen: SittingScreen,
    linking: 'sittings/:evidenceId/:studentId',
  },
};
