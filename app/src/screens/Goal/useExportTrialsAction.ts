import {
  formatStudentName,
  formatTrialsCsv,
  type Goal,
} from '@noticebook/domain';
import { lightFormat } from 'date-fns/lightFormat';
import type { MenuAction } from '@/components/ui';
import { exportFile, getDecimalSeparator } from '@/hooks/exports/exports';
import { useHasAllRecords, useRecord, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

export function useExportTrialsAction(goal: Goal): MenuAction {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const student = useRecord('students', goal.studentId);
  const isLoaded = useHasAllRecords();

  function exportTrials(): Promise<void> {
    const text = formatTrialsCsv(store.records, goal, {
      decimalSeparator: getDecimalSeparator(),
      formatHeading: column => t(`gradebook.trials.headings.${column}`),
      formatPromptLevel: level => t(`trials.promptLevels.${level}`),
      // Spreadsheets in every region read this pattern as a date.
      formatInstant: instant => lightFormat(instant, 'yyyy-MM-dd HH:mm'),
    });
    return exportFile({
      title: t('gradebook.trials.fileTitle', {
        name: student && formatStudentName(student),
        title: goal.title,
      }),
      extension: 'csv',
      content: { text },
    });
  }

  return {
    icon: 'ios-share',
    label: t('gradebook.trials.action'),
    disabled: !isLoaded,
    onPress: () => runAction(exportTrials),
  };
}
