import { LIMITS, type Evidence } from '@noticebook/domain';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useToast } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

/** As many as one command can file or delete. */
export const MAX_SELECTION_COUNT = Math.min(
  LIMITS.filingStudentCount,
  LIMITS.referenceCount,
);

export interface InboxSelection {
  isActive: boolean;
  /** In the order of the Inbox. */
  evidenceIds: string[];
  /** Starts selecting, with the first `MAX_SELECTION_COUNT` of `evidenceIds`. */
  selectItems(evidenceIds: string[]): void;
  toggleItem(evidenceId: string): void;
  endSelection(): void;
}

/** The selection is inactive while all of its items are out of the Inbox, so Undo brings it back. */
export function useInboxSelection(inbox: Evidence[]): InboxSelection {
  const { t } = useTranslation();
  const showToast = useToast();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const evidenceIds = chosenIds
    ? intersection(
        inbox.map(({ id }) => id),
        chosenIds,
      )
    : [];
  return {
    isActive:
      evidenceIds.length > 0 || (chosenIds?.length === 0 && inbox.length > 0),
    evidenceIds,
    selectItems: ids => setChosenIds(ids.slice(0, MAX_SELECTION_COUNT)),
    toggleItem(id) {
      const nextIds = xor(evidenceIds, [id]);
      if (nextIds.length <= MAX_SELECTION_COUNT) return setChosenIds(nextIds);
      showToast({
        tone: 'warning',
        message: t('evidence.selection.limit', { limit: MAX_SELECTION_COUNT }),
      });
    },
    endSelection: () => setChosenIds(undefined),
  };
}
