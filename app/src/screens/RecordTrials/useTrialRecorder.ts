import type { CommandInput, Goal, PromptLevel } from '@noticebook/domain';
import { Mutex } from 'async-mutex';
import { isToday } from 'date-fns/isToday';
import difference from 'lodash/difference';
import { useRef, useState } from 'react';
import { useToast } from '@/components/ui';
import { useAppActivation } from '@/hooks/platform/appState';
import { useDescribeError } from '@/hooks/errors';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { listSittingTrials } from '@/hooks/students/trials';
import { useCommand, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { playHaptic } from '@/screens/shared/actions/haptics';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

type TrialInput = CommandInput<'recordTrial'>;

export type RecordTrial = (
  goal: Goal,
  trialMet: boolean,
  promptLevel: PromptLevel,
) => void;

export interface TrialRecorder {
  /** The sitting. Its record exists only while it has a trial or a note. */
  evidenceId: string;
  recordTrial: RecordTrial;
  undoLastTrial(): void;
  /** The taps that could not be saved, oldest first. */
  failures: { input: TrialInput; message: string }[];
  retryFailures(): Promise<void>;
  discardFailures(): void;
}

/** One sitting. Taps are queued, so each is saved, and an undo applies after the taps before it. */
export function useTrialRecorder(classId: string | undefined): TrialRecorder {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { store } = useWorkspace();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const describeError = useDescribeError();
  const runAction = useRunAction();
  const saveTrial = useCommand('recordTrial');
  const deleteFiling = useCommand('deleteFiling');
  const [mutex] = useState(() => new Mutex());
  const [evidenceId, setEvidenceId] = useState(() => generateId());
  const [failures, setFailures] = useState<TrialRecorder['failures']>([]);
  const lastTapTimeRef = useRef(0);

  // A trial is dated by its sitting, so a screen left open overnight starts a new one.
  useAppActivation(() => {
    if (!isToday(lastTapTimeRef.current)) setEvidenceId(generateId());
  });

  async function enqueueTrial(input: TrialInput): Promise<void> {
    try {
      await mutex.runExclusive(() => saveTrial(input));
    } catch (error) {
      const message = describeError(error);
      playHaptic('error');
      setFailures(previous => [...previous, { input, message }]);
      if (!navigation.isFocused())
        showToast({
          message: `${t('trials.unsaved', { count: 1 })}. ${message}`,
          tone: 'error',
        });
    }
  }

  return {
    evidenceId,
    failures,
    recordTrial(goal, trialMet, promptLevel) {
      playHaptic(trialMet ? 'trialMet' : 'trialNotMet');
      // `createdAt` orders the trials, so it must increase even if the clock does not.
      lastTapTimeRef.current = Math.max(Date.now(), lastTapTimeRef.current + 1);
      void enqueueTrial({
        id: generateId(),
        evidenceId,
        studentId: goal.studentId,
        goalIds: [goal.id],
        classId,
        trialMet,
        promptLevel,
        createdAt: new Date(lastTapTimeRef.current).toISOString(),
      });
    },
    undoLastTrial() {
      playHaptic('selection');
      void runAction(() =>
        mutex.runExclusive(async () => {
          const trial = listSittingTrials(store.records, evidenceId).at(-1);
          if (trial) await deleteFiling({ id: trial.id, permanent: true });
        }),
      );
    },
    async retryFailures() {
      setFailures(previous => difference(previous, failures));
      await Promise.all(failures.map(({ input }) => enqueueTrial(input)));
    },
    discardFailures: () => setFailures([]),
  };
}
