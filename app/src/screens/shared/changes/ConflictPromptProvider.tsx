import uniqueId from 'lodash/uniqueId';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Body } from '@/components/texts';
import { Button, Dialog, Notice } from '@/components/ui';
import { ConflictPromptContext, type ConflictPrompt } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { ConflictChoices, EditConflict } from '@/services/store/conflicts';
import { ConflictQuestion } from './ConflictQuestion';
import { useDescribeConflicts } from './useConflicts';

interface PromptRequest {
  id: string;
  editConflict: EditConflict;
  resolve(choices: ConflictChoices | undefined): void;
}

interface ConflictDialogProps {
  editConflict: EditConflict;
  onSettle: PromptRequest['resolve'];
}

function ConflictDialog({
  editConflict,
  onSettle,
}: ConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  const conflicts = useDescribeConflicts()(editConflict);
  const [choices, setChoices] = useState<ConflictChoices>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isComplete = conflicts.every(({ field }) => choices[field]);

  function submitChoices(): void {
    setIsSubmitted(true);
    if (isComplete) onSettle(choices);
  }

  return (
    <Dialog
      visible
      title={t('changes.editConflictTitle')}
      onClose={() => onSettle(undefined)}
      footer={
        <>
          {isSubmitted && !isComplete && (
            <Notice tone="error" message={t('changes.choicesMissing')} />
          )}
          <Button label={t('changes.saveChoices')} onPress={submitChoices} />
        </>
      }>
      <Body>{t('changes.editConflictMessage')}</Body>
      {conflicts.map(conflict => (
        <ConflictQuestion
          key={conflict.field}
          conflict={conflict}
          value={choices[conflict.field]}
          onChange={choice =>
            setChoices({ ...choices, [conflict.field]: choice })
          }
          isMissing={isSubmitted && !choices[conflict.field]}
        />
      ))}
    </Dialog>
  );
}

/** Shows the conflicts that `useCommand` meets, one edit at a time. */
export function ConflictPromptProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [requests, setRequests] = useState<PromptRequest[]>([]);
  const [request] = requests;

  // A session can end while a prompt is open, and its command must still settle.
  const cancelRequests = useEffectEvent(() => {
    for (const { resolve } of requests) resolve(undefined);
  });
  useEffect(() => () => cancelRequests(), []);

  const promptForChoices = useCallback<ConflictPrompt>(editConflict => {
    const id = uniqueId();
    return new Promise(resolve =>
      setRequests(previous => [...previous, { id, editConflict, resolve }]),
    );
  }, []);

  function settleRequest(choices: ConflictChoices | undefined): void {
    setRequests(previous => previous.filter(other => other !== request));
    request?.resolve(choices);
  }

  return (
    <ConflictPromptContext value={promptForChoices}>
      {children}
      {request && (
        <ConflictDialog
          key={request.id}
          editConflict={request.editConflict}
          onSettle={settleRequest}
        />
      )}
    </ConflictPromptContext>
  );
}
