import type { ReactElement } from 'react';
import { Caption } from '@/components/texts';
import { ListRow, StatusDisc } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { evidenceKindStyles } from '../evidence/evidenceKindStyles';

export function NoteDraftRow({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <StatusDisc icon={evidenceKindStyles.text.icon} tone="neutral" />
      }
      title={t('settings.noteDraft')}
      subtitle={t('settings.noteDraftHint')}>
      <Caption tone="body" numberOfLines={1}>
        {text}
      </Caption>
    </ListRow>
  );
}
