import type { ReactElement } from 'react';
import { ActionMenu } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useDeleteEvidence } from '@/screens/shared/evidence/useDeleteEvidence';

interface EvidenceMenuProps {
  evidenceId: string;
  onDeleted(): void;
}

export function EvidenceMenu({
  evidenceId,
  onDeleted,
}: EvidenceMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const deleteEvidence = useDeleteEvidence();
  return (
    <ActionMenu
      actions={[
        {
          icon: 'edit',
          label: t('evidence.editDetails'),
          onPress: () => navigation.navigate('EvidenceEditor', { evidenceId }),
        },
        {
          icon: 'delete-outline',
          label: t('evidence.delete'),
          destructive: true,
          onPress: () => deleteEvidence(evidenceId, onDeleted),
        },
      ]}
    />
  );
}
