import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Separator } from '@/components/layouts';
import { Caption, MonoLabel, Typography } from '@/components/texts';
import { Avatar, Card } from '@/components/ui';
import type { StudentWithClasses } from '@/hooks/students';
import { ClassBadges } from '../../shared/ClassBadges';
import { EditClassesButton } from '../../shared/EditClassesButton';
import { ExpandableText } from '../../shared/ExpandableText';
import { SyncBadge } from '../../shared/SyncBadge';

export function StudentDetails({
  student,
  classes,
}: StudentWithClasses): ReactElement {
  const { t } = useTranslation();
  const { id, externalId, notes } = student;
  const name = formatStudentName(student);
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar name={name} seed={id} />
        <Column grow gap="none">
          <Typography variant="subheading" tone="heading">
            {name}
          </Typography>
          {externalId !== null && (
            <Caption selectable>
              {t('students.externalIdValue', { externalId })}
            </Caption>
          )}
        </Column>
      </Row>
      <Row wrap gap="xs">
        <ClassBadges classes={classes} />
        <SyncBadge recordId={id} />
        <EditClassesButton student={student} />
      </Row>
      {notes !== null && (
        <>
          <Separator />
          <Column gap="xs">
            <MonoLabel>{t('students.notes')}</MonoLabel>
            <ExpandableText text={notes} />
          </Column>
        </>
      )}
    </Card>
  );
}
