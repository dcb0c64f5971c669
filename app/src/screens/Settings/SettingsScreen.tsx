import type { ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { AccountSection } from './components/AccountSection';
import { ExportSection } from './components/ExportSection';
import { LanguageSection } from './components/LanguageSection';
import { PrivacySection } from './components/PrivacySection';
import { SignOutButton } from './components/SignOutButton';
import { SyncSections } from './components/SyncSections';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  return (
    <WorkspaceScreen isDestination showsProblems title={t('settings.title')}>
      <Column gap="xxl" style={isWide && { flexDirection: 'row' }}>
        <Column gap="xxl" grow={isWide}>
          <SyncSections />
          <PrivacySection />
        </Column>
        <Column gap="xxl" grow={isWide}>
          <AccountSection />
          <LanguageSection />
          <ExportSection />
          <SignOutButton />
        </Column>
      </Column>
    </WorkspaceScreen>
  );
}
