import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { styled } from 'styled-components/native';
import { Row } from '@/components/layouts';
import {
  FieldError,
  IconButton,
  TextField,
  useAnnouncement,
} from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { formatInputLabel } from '../markLabels';
import type { GradebookEditor } from '../useGradebookEditor';
import type { Mark } from '../useMarkWriter';
import { ExcusedChip, SelectionTitle } from './SelectionControls';

const InputSlot = styled.View`
  flex: 1;
  min-width: 72px;
`;

interface MarkEditorProps {
  editor: GradebookEditor;
  mark: Mark;
}

/** Edits the active cell from a screen's footer. Its one input keeps the keyboard open from cell to cell. */
export function MarkEditor({ editor, mark }: MarkEditorProps): ReactElement {
  const { text, error, isDirty } = editor;
  const { t } = useTranslation();
  const label = formatInputLabel(mark, t);
  useAnnouncement(label);
  const inputRef = useRef<TextInput>(null);
  // In a browser, pressing a button takes the focus.
  useLayoutEffect(() => inputRef.current?.focus(), [mark.grade.id, error]);
  const moveDown = (): void => editor.moveEditor('down');

  return (
    <>
      <Row gap="none">
        <SelectionTitle {...editor.selection} />
        <IconButton
          icon="backspace"
          tone="secondary"
          label={t('grading.clear')}
          disabled={!editor.canClear}
          onPress={editor.clearMark}
        />
        <IconButton
          icon="open-in-full"
          tone="secondary"
          label={t('gradebook.openGrading')}
          onPress={editor.openSelection}
        />
        <IconButton
          icon="check"
          tone="primary"
          label={t('common.done')}
          onPress={editor.finishEditing}
        />
      </Row>
      <Row wrap>
        <InputSlot>
          <TextField
            ref={inputRef}
            autoFocus
            hideLabel
            label={label}
            placeholder={t('grading.score')}
            aria-invalid={error !== undefined}
            inputMode="decimal"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
            // react-native-web does not support `submitBehavior`.
            blurOnSubmit={false}
            disableFullscreenUI
            value={text}
            // Typing replaces the stored value.
            selection={isDirty ? undefined : { start: 0, end: text.length }}
            onChangeText={editor.setText}
            onSubmitEditing={moveDown}
            onKeyPress={({ nativeEvent }) =>
              nativeEvent.key === 'Escape' && editor.cancelEditing()
            }
          />
        </InputSlot>
        <ExcusedChip mark={mark} onPress={editor.toggleExcused} />
        <IconButton
          variant="filled"
          size="large"
          icon="arrow-downward"
          label={t('grading.saveAndNext')}
          onPress={moveDown}
        />
      </Row>
      <FieldError message={error} />
    </>
  );
}
