import { useId, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import { Button, FieldError, useToast } from '@/components/ui';
import { FramedTextInput, InputFrame } from '@/components/ui/inputs/InputFrame';
import { useNoteForm, useStoredNoteDraft } from '@/hooks/capture/note';
import { useTranslation } from '@/locales/useTranslation';
import type { NoteDraft } from '@/services/capture/noteDraft';
import { useConfirmDiscard } from '@/screens/shared/editors/useConfirmDiscard';
import { useIsCompactLandscape } from '@/themes';
import type { QuickFiling } from '../useQuickFiling';
import { useSaveBeforeLeaving } from '../useSaveBeforeLeaving';
import { ActionGroup, OrientedStack } from './CapturePage';
import { QuickSaveButtons } from './QuickSaveButtons';

interface TextModeProps {
  quickFiling: QuickFiling | undefined;
  onContinue(evidenceId: string): void;
  onClose(): void;
}

/** Its maximum width keeps a note's lines readable on a laptop. */
const Editor = styled(OrientedStack)`
  ${({ $isLandscape }) => !$isLandscape && 'align-self: center; width: 100%; max-width: 720px;'}
`;

/** In landscape the buttons are at the top, above the keyboard. */
const Actions = styled(ActionGroup)`
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'column' : 'row')};
  flex-wrap: ${({ $isLandscape }) => ($isLandscape ? 'nowrap' : 'wrap')};
  align-self: ${({ $isLandscape }) => ($isLandscape ? 'flex-start' : 'center')};
  gap: ${({ theme }) => theme.space.sm}px;
`;

function NoteEditor({
  initialDraft,
  quickFiling,
  onContinue,
  onClose,
}: TextModeProps & { initialDraft: NoteDraft | null }): ReactElement {
  const { t } = useTranslation();
  const { typography } = useTheme();
  const { formatRelativeDateTime } = useFormatters();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const isLandscape = useIsCompactLandscape();
  const { fontScale } = useWindowDimensions();
  const errorId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const { text, capturedAt, error, hasDraftWriteFailed, changeText, saveNote } =
    useNoteForm(initialDraft);
  const isRestored =
    initialDraft !== null && initialDraft.capturedAt === capturedAt;
  const message =
    error ?? (hasDraftWriteFailed ? t('capture.note.draftFailed') : undefined);

  useSaveBeforeLeaving(capturedAt !== undefined, async () => {
    if (quickFiling?.isFiled()) return true;
    if (await saveNote()) {
      showToast({ message: t('capture.savedToInbox') });
      return true;
    }
    const isDiscarded = await confirmDiscard();
    if (isDiscarded) changeText('');
    return isDiscarded;
  });

  async function submitNote(
    onSaved: (evidenceId: string) => Promise<void> | void,
  ): Promise<void> {
    const evidenceId = await saveNote();
    if (evidenceId) await onSaved(evidenceId);
  }

  const isTrial = quickFiling?.goal !== undefined;
  const buttonProps = {
    grow: !isLandscape,
    size: isLandscape || isTrial || fontScale > 1 ? 'medium' : 'large',
  } as const;
  const continueAction = {
    label: t('common.continue'),
    onPress: () => submitNote(onContinue),
  };
  return (
    <Editor $isLandscape={isLandscape}>
      <Column grow gap="xs">
        <Row justify="space-between">
          <Caption aria-hidden strong tone="heading" style={{ flexShrink: 0 }}>
            {t('capture.note.label')}
          </Caption>
          {isRestored && (
            <Caption align="right">
              {t('capture.note.restored', {
                time: formatRelativeDateTime(initialDraft.capturedAt),
              })}
            </Caption>
          )}
        </Row>
        <InputFrame
          $focused={isFocused}
          $invalid={Boolean(error)}
          style={{ flex: 1 }}>
          <FramedTextInput
            autoFocus
            multiline
            aria-label={t('capture.note.label')}
            aria-invalid={Boolean(error)}
            aria-describedby={message ? errorId : undefined}
            accessibilityHint={message}
            placeholder={t('capture.note.placeholder')}
            style={{
              lineHeight: typography.body.lineHeight,
              textAlignVertical: 'top',
            }}
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </InputFrame>
        <FieldError id={errorId} message={message} />
      </Column>
      <Actions $isLandscape={isLandscape}>
        {quickFiling ? (
          <>
            <Button
              {...continueAction}
              size={buttonProps.size}
              variant="tertiary"
            />
            <QuickSaveButtons
              {...buttonProps}
              isTrial={isTrial}
              onSave={trialMet =>
                submitNote(id => quickFiling.fileEvidence(id, trialMet))
              }
            />
          </>
        ) : (
          <>
            <Button
              {...buttonProps}
              variant="secondary"
              label={t('capture.saveToInbox')}
              onPress={() => submitNote(onClose)}
            />
            <Button {...buttonProps} {...continueAction} />
          </>
        )}
      </Actions>
    </Editor>
  );
}

/** The editor is its own preview: leaving the screen saves the note to the Inbox. */
export function TextMode(props: TextModeProps): ReactElement {
  const draft = useStoredNoteDraft();
  if (draft === undefined) return <Column grow />;
  return <NoteEditor {...props} initialDraft={draft} />;
}
