import type { ReactElement } from 'react';
import { ChangeRow } from './ChangeRow';
import { NoteDraftRow } from './NoteDraftRow';
import { ProblemCard } from './ProblemCard';
import type { UnsyncedItem } from './unsyncedItems';
import { UploadRow } from './UploadRow';

export function UnsyncedItemRow({
  item,
}: {
  item: UnsyncedItem;
}): ReactElement {
  switch (item.type) {
    case 'problem':
      return <ProblemCard problem={item.problem} />;
    case 'upload':
      return <UploadRow upload={item.upload} />;
    case 'change':
      return <ChangeRow entry={item.entry} />;
    case 'noteDraft':
      return <NoteDraftRow text={item.text} />;
  }
}
