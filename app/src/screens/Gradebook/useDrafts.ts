import {
  EXCUSED_CODE,
  formatMarkText,
  formatStudentName,
  getMarkChange,
  getScoreLimit,
  gradeFieldsSchema,
  isExcusedText,
  type MarkChange,
  type MarkEntry,
} from '@noticebook/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useToast } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';
import { translateIssue } from '@/hooks/forms/issueMessages';
import { useTranslation } from '@/locales/useTranslation';
import type { Mark } from './useMarkWriter';
import { getCellKey } from './useSelection';

/** Text that was typed into a cell and is not stored yet. */
export interface Draft {
  text: string;
  /** The mark when typing began. */
  mark: Mark;
  isSaving?: boolean;
  error?: string;
}

/** By cell key. */
export type Drafts = Partial<Record<string, Draft>>;

interface DraftController {
  drafts: Drafts;
  setText(mark: Mark, text: string): void;
  discardDraft(mark: Mark): void;
  /** Starts saving any draft of `mark`, or returns false if its text is invalid. A failed save keeps the draft. */
  commitDraft(mark: Mark): boolean;
}

function parseDraft(
  { text, mark }: Draft,
  t: TFunction,
): { entry: MarkEntry } | { error: string | undefined } {
  if (isExcusedText(text)) return { entry: EXCUSED_CODE };
  const { data: score, error } = gradeFieldsSchema.shape.score.safeParse(text, {
    error: issue => translateIssue(t, issue),
  });
  if (error) return { error: error.issues[0]?.message };
  const limit = getScoreLimit(mark.activity, mark.matrix);
  return score !== null && (score < 0 || score > limit)
    ? { error: t('errors.refusals.scoreOutOfRange', { limit }) }
    : { entry: score };
}

/** Validation is synchronous and saving is not awaited, so the next keystroke always reaches the next cell. */
export function useDrafts(
  saveChange: (mark: Mark, change: MarkChange) => Promise<void>,
): DraftController {
  const { t } = useTranslation();
  const showToast = useToast();
  const describeError = useDescribeError();
  const [drafts, setDrafts] = useState<Drafts>({});

  function setDraft(mark: Mark, draft: Draft | undefined): void {
    setDrafts(current => ({ ...current, [getCellKey(mark)]: draft }));
  }

  async function saveDraft(
    { mark, text }: Draft,
    change: MarkChange,
  ): Promise<void> {
    const key = getCellKey(mark);
    const savingDraft = {
      text,
      isSaving: true,
      mark: { ...mark, grade: { ...mark.grade, ...change } },
    };
    const settleDraft = (draft: Draft | undefined): void =>
      setDrafts(current =>
        current[key] === savingDraft ? { ...current, [key]: draft } : current,
      );
    setDraft(mark, savingDraft);
    try {
      await saveChange(mark, change);
      settleDraft(undefined);
    } catch (cause) {
      const error = describeError(cause);
      settleDraft({ mark, text, error });
      showToast({
        tone: 'error',
        message: t('gradebook.notSaved', {
          name: formatStudentName(mark.student),
          error,
        }),
      });
    }
  }

  return {
    drafts,
    setText: (mark, text) =>
      setDraft(mark, { text, mark: drafts[getCellKey(mark)]?.mark ?? mark }),
    discardDraft: mark => setDraft(mark, undefined),
    commitDraft(mark) {
      const draft = drafts[getCellKey(mark)];
      if (!draft || draft.isSaving) return true;
      // The limit is the activity's current one.
      const result = parseDraft({ ...draft, mark }, t);
      if ('error' in result) {
        setDraft(mark, { ...draft, error: result.error });
        return false;
      }
      const { grade } = draft.mark;
      if (draft.text.trim() === formatMarkText(grade))
        setDraft(mark, undefined);
      else void saveDraft(draft, getMarkChange(grade, result.entry));
      return true;
    },
  };
}
