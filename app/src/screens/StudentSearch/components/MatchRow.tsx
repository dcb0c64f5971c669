import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Row } from '@/components/layouts';
import { Avatar, ListRow } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import type { StudentWithClasses } from '@/hooks/students/students';
import { useTranslation } from '@/locales/useTranslation';
import { ClassBadges } from '@/screens/shared/classes/ClassBadges';
import { NoPhotosBadge } from '@/screens/shared/students/NoPhotosBadge';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

export function MatchRow({
  student,
  classes,
}: StudentWithClasses): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, externalId } = student;
  const name = formatStudentName(student);

  function openProfile(): void {
    Keyboard.dismiss();
    navigation.navigate('StudentProfile', { studentId: id });
  }

  return (
    <ListRow
      leading={<Avatar name={name} seed={id} />}
      title={name}
      subtitle={
        externalId ? t('students.externalIdValue', { externalId }) : undefined
      }
      onPress={openProfile}>
      <Row wrap gap="xs">
        <ClassBadges classes={classes} />
        {student.noPhotos && <NoPhotosBadge />}
        <SyncBadge recordId={id} />
      </Row>
    </ListRow>
  );
}
