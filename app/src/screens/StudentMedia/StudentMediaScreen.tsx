import { formatStudentName } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts';
import { Badge, Button, Notice } from '@/components/ui';
import { useFiledMedia } from '@/hooks/students/consent';
import { useStackNavigation } from '@/hooks/navigation';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { DeleteEvidenceButton } from '@/screens/shared/evidence/DeleteEvidenceButton';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { useWindowLayout } from '@/themes';
import { EvidenceRow } from '@/screens/shared/evidence/EvidenceRow';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { useDeleteEvidence } from '@/screens/shared/evidence/useDeleteEvidence';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

/** The photos and videos that were filed to a student before they were marked "No photos or video". */
export function StudentMediaScreen({
  route,
}: StaticScreenProps<{ studentId: string }>): ReactElement {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const navigation = useStackNavigation();
  const deleteEvidence = useDeleteEvidence();
  const student = useRecord('students', studentId);
  const media = useFiledMedia(studentId);
  if (!student) return <MissingRecordScreen title={t('consent.mediaTitle')} />;

  const name = formatStudentName(student);
  return (
    <WorkspaceScreen
      title={t('consent.mediaTitle')}
      subtitle={name}
      scroll={false}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }>
      <List
        layout="grid"
        columnCount={isWide ? 2 : 1}
        gap="md"
        data={media}
        keyExtractor={({ evidence }) => evidence.id}
        header={
          student.noPhotos && media.length > 0 ? (
            <Notice
              tone="warning"
              icon="no-photography"
              title={t('consent.alreadyFiled', { count: media.length })}
              message={t('consent.mediaHint')}
            />
          ) : null
        }
        renderItem={({ item: { evidence, filing, otherStudentCount } }) => (
          <EvidenceRow
            evidence={evidence}
            filing={filing}
            onPress={() =>
              navigation.navigate('Filing', { filingId: filing.id })
            }
            actions={
              <DeleteEvidenceButton
                evidence={evidence}
                onDelete={deleteEvidence}
              />
            }>
            {otherStudentCount > 0 && (
              <Badge
                icon="groups"
                label={t('consent.shared', { count: otherStudentCount })}
              />
            )}
          </EvidenceRow>
        )}
        empty={
          <RecordsEmptyState
            icon="no-photography"
            title={t('consent.emptyTitle')}
            message={t('consent.emptyMessage', { name })}
          />
        }
      />
    </WorkspaceScreen>
  );
}
