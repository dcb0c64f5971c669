import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Separator } from '@/components/layouts';
import { Caption, MonoLabel, Typography } from '@/components/texts';
import { Avatar, Button, Card } from '@/components/ui';
import type { StudentWithClasses } from '@/hooks/students';
import { ClassBadges } from '@/screens/shared/classes/ClassBadges';
import { ExpandableText } from '@/components/ui/ExpandableText';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

/** With less room than this, as at a large text size, the button wraps below the badges. */
const MIN_BADGES_WIDTH = 160;

export function StudentDetails({
  student,
  classes,
  onEditClasses,
}: StudentWithClasses & { onEditClasses(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, externalId, email, notes } = student;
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
          {email !== null && <Caption selectable>{email}</Caption>}
        </Column>
      </Row>
      <Row wrap gap="none">
        <Row wrap gap="xs" style={{ flexGrow: 1, flexBasis: MIN_BADGES_WIDTH }}>
          <ClassBadges classes={classes} />
          <SyncBadge recordId={id} />
        </Row>
        <Button
          variant="tertiary"
          size="small"
          label={t('profile.editClasses')}
          onPress={onEditClasses}
        />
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
