import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column, List, Section } from '@/components/layouts';
import { Avatar, EmptyState, ListRow, type Action } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useRoster } from '@/hooks/students/students';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { NoPhotosBadge } from '@/screens/shared/students/NoPhotosBadge';
import { StudentCaptureButton } from '@/screens/shared/capture/StudentCaptureButton';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';
import { CoverageShortcut } from './CoverageShortcut';

export function StudentsTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const students = useRoster(classId);
  const { isSpaceLimited } = useWindowLayout();
  const addAction: Action = {
    label: t('students.add'),
    icon: 'person-add-alt',
    onPress: () => navigation.navigate('StudentEditor', { classId }),
  };
  const importAction: Action = {
    label: t('rosters.open'),
    onPress: () => navigation.navigate('RosterImport', { classId }),
  };
  return (
    <List
      layout="grid"
      gap="sm"
      data={students}
      keyExtractor={student => student.id}
      header={
        students.length > 0 ? (
          <Column gap="lg">
            <CoverageShortcut classId={classId} />
            <Section
              title={t('students.count', { count: students.length })}
              action={addAction}
              secondaryAction={{
                ...importAction,
                label: t('rosters.openShort'),
              }}
            />
          </Column>
        ) : null
      }
      empty={
        <EmptyState
          icon="groups"
          title={t('students.emptyTitle')}
          message={t('students.emptyMessage')}
          action={addAction}
          secondaryAction={{ ...importAction, icon: 'upload-file' }}
        />
      }
      renderItem={({ item: student }) => (
        <ListRow
          leading={
            !isSpaceLimited && (
              <Avatar name={formatStudentName(student)} seed={student.id} />
            )
          }
          title={formatStudentName(student)}
          subtitle={student.externalId ?? undefined}
          trailing={<SyncBadge recordId={student.id} />}
          actions={
            <StudentCaptureButton studentId={student.id} classId={classId} />
          }
          onPress={() =>
            navigation.navigate('StudentProfile', {
              studentId: student.id,
              classId,
            })
          }>
          {student.noPhotos && <NoPhotosBadge />}
        </ListRow>
      )}
    />
  );
}
