import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { ListRow, StatusDisc } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Section title={t('reports.export.section')}>
      <ListRow
        leading={<StatusDisc icon="download" tone="primary" />}
        title={t('reports.export.title')}
        subtitle={t('reports.export.workspace')}
        onPress={() => navigation.navigate('WorkspaceExport')}
      />
    </Section>
  );
}
