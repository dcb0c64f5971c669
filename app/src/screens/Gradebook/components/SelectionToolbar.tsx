import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Row } from '@/components/layouts';
import { Button, IconButton } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { GradeBadges } from '@/screens/shared/assessment/GradeLabels';
import type { GradebookEditor } from '../useGradebookEditor';
import { ExcusedChip, SelectionTitle } from './SelectionControls';

const Bar = styled(Row)`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
`;

/** Describes the active cell and holds its actions, where the score is typed in the cell itself. */
export function SelectionToolbar({
  editor,
}: {
  editor: GradebookEditor;
}): ReactElement {
  const { selection, error } = editor;
  const { mark } = selection;
  const { t } = useTranslation();

  /** Ending the edit returns the focus to the grid. */
  function runCellAction(action: () => Promise<void>): void {
    editor.cancelEditing();
    void action();
  }

  return (
    <Bar>
      <SelectionTitle {...selection} error={error} />
      {mark && (
        <>
          {!error && <GradeBadges {...mark} />}
          <ExcusedChip
            mark={mark}
            onPress={() => runCellAction(editor.toggleExcused)}
          />
          <IconButton
            icon="backspace"
            tone="secondary"
            label={t('grading.clear')}
            disabled={!editor.canClear}
            onPress={() => runCellAction(editor.clearMark)}
          />
          <Button
            variant="secondary"
            size="medium"
            label={t('gradebook.openGrading')}
            onPress={editor.openSelection}
          />
        </>
      )}
    </Bar>
  );
}
