import { evidenceFieldsSchema } from '@noticebook/domain';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from '@/locales/useTranslation';
import {
  loadNoteDraft,
  storeNoteDraft,
  type NoteDraft,
} from '@/services/capture/noteDraft';
import { useValidatedForm } from '../forms/forms';
import { useServices } from '../session';
import { useUnloadWarning } from '../platform/unloadWarning';
import { useCommand, useWorkspace } from '../workspace';

const noteSchema = evidenceFieldsSchema.pick({ text: true });

/** The teacher's unfinished note as of mounting. Undefined while it loads, and null if there is none. */
export function useStoredNoteDraft(): NoteDraft | null | undefined {
  const { storage } = useWorkspace();
  const [draft, setDraft] = useState<NoteDraft | null>();
  useEffect(() => {
    loadNoteDraft(storage).then(setDraft, () => setDraft(null));
  }, [storage]);
  return draft;
}

interface NoteForm {
  text: string;
  /** When the first character was typed. Undefined while `text` is blank. */
  capturedAt: string | undefined;
  error: string | undefined;
  hasDraftWriteFailed: boolean;
  changeText(text: string): void;
  /** Saves the note to the Inbox, at most once. Resolves to its id, or to undefined with `error` set. */
  saveNote(): Promise<string | undefined>;
}

/** A note that is stored as a draft at every keystroke, until it is saved as evidence. */
export function useNoteForm(initialDraft: NoteDraft | null): NoteForm {
  const { t } = useTranslation();
  const { storage } = useWorkspace();
  const { generateId } = useServices();
  const createEvidence = useCommand('createEvidence');
  const savedIdRef = useRef<string>(undefined);
  const [capturedAt, setCapturedAt] = useState(initialDraft?.capturedAt);
  const [hasDraftWriteFailed, setHasDraftWriteFailed] = useState(false);
  useUnloadWarning(hasDraftWriteFailed);

  function storeDraft(draft: NoteDraft | null): Promise<void> {
    return storeNoteDraft(storage, draft).then(
      () => setHasDraftWriteFailed(false),
      () => setHasDraftWriteFailed(true),
    );
  }

  const { form, submit, formError } = useValidatedForm({
    schema: noteSchema.refine(({ text }) => text !== null, {
      path: ['text'],
      message: t('capture.note.required'),
    }),
    defaultValues: { text: initialDraft?.text ?? '' },
    async onSubmit({ text }) {
      if (savedIdRef.current) return;
      const id = generateId();
      await createEvidence({ id, kind: 'text', text, capturedAt });
      savedIdRef.current = id;
      await storeDraft(null);
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });

  return {
    text: field.value ?? '',
    capturedAt,
    error: fieldState.error?.message ?? formError,
    hasDraftWriteFailed,
    changeText(text) {
      if (savedIdRef.current) return;
      const draft = text.trim()
        ? { text, capturedAt: capturedAt ?? new Date().toISOString() }
        : null;
      field.onChange(text);
      setCapturedAt(draft?.capturedAt);
      void storeDraft(draft);
    },
    async saveNote() {
      await submit();
      return savedIdRef.current;
    },
  };
}
