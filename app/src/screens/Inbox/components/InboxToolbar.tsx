import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Button, type Action } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { ImportButton } from '@/screens/shared/capture/ImportButton';
import { MAX_SELECTION_COUNT, type InboxSelection } from '../useInboxSelection';

interface InboxToolbarProps {
  inbox: Evidence[];
  selection: InboxSelection;
}

function ToolbarButton(action: Action): ReactElement {
  return <Button {...action} variant="tertiary" size="small" />;
}

function SelectAllButton({
  inbox,
  selection,
}: InboxToolbarProps): ReactElement {
  const { t } = useTranslation();
  const limit = MAX_SELECTION_COUNT;
  if (selection.evidenceIds.length === Math.min(inbox.length, limit)) {
    return (
      <ToolbarButton
        icon="remove-done"
        label={t('evidence.selection.none')}
        onPress={() => selection.selectItems([])}
      />
    );
  }
  return (
    <ToolbarButton
      icon="done-all"
      label={
        inbox.length > limit
          ? t('evidence.selection.newest', { limit })
          : t('evidence.selection.all')
      }
      onPress={() => selection.selectItems(inbox.map(({ id }) => id))}
    />
  );
}

export function InboxToolbar({
  inbox,
  selection,
}: InboxToolbarProps): ReactElement {
  const { t } = useTranslation();
  if (selection.isActive) {
    return (
      <Row justify="space-between" wrap>
        <SelectAllButton inbox={inbox} selection={selection} />
        <ToolbarButton
          label={t('common.cancel')}
          onPress={selection.endSelection}
        />
      </Row>
    );
  }
  return (
    <Row justify="space-between" wrap>
      {/* Imports sort by their own dates, so they are selected to save finding them. */}
      <ImportButton variant="text" onImported={selection.selectItems} />
      {inbox.length > 0 && (
        <ToolbarButton
          icon="checklist"
          label={t('evidence.selection.start')}
          onPress={() => selection.selectItems([])}
        />
      )}
    </Row>
  );
}
