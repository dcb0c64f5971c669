import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { ExportLayout } from './components/ExportLayout';

export function WorkspaceExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportLayout
      title={t('reports.export.title')}
      subtitle={t('reports.export.workspace')}
      request={{ title: t('common.appName') }}>
      <Notice
        tone="warning"
        icon="lock-outline"
        title={t('reports.export.workspaceWarningTitle')}
        message={t('reports.export.workspaceWarning')}
      />
    </ExportLayout>
  );
}
