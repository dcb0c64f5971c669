import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row, Separator } from '@/components/layouts';
import { Caption, MonoLabel, Typography } from '@/components/texts';
import { Avatar, Button, Card } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import type { StudentWithClasses } from '@/hooks/students/students';
import { useTranslation } from '@/locales/useTranslation';
import { ClassBadges } from '@/screens/shared/classes/ClassBadges';
import { ExpandableText } from '@/components/ui/content/ExpandableText';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

/** Extends into the card's padding, so that the buttons' labels align with its text. */
const ActionRow = styled(Row)`
  margin: -4px -16px -12px;
`;

export function StudentDetails({
  student,
  classes,
  onEditClasses,
}: StudentWithClasses & { onEditClasses(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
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
      <Row wrap gap="xs">
        <ClassBadges classes={classes} />
        <SyncBadge recordId={id} />
      </Row>
      {notes !== null && (
        <Column gap="none">
          <MonoLabel>{t('students.notes')}</MonoLabel>
          <ExpandableText text={notes} />
        </Column>
      )}
      <Separator />
      <ActionRow wrap gap="none" justify="space-between">
        <Button
          variant="tertiary"
          size="medium"
          icon="school"
          label={t('profile.editClasses')}
          onPress={onEditClasses}
        />
        <Button
          variant="tertiary"
          size="medium"
          icon="description"
          label={t('reports.title')}
          onPress={() =>
            navigation.navigate('StudentReport', { studentId: id })
          }
        />
      </ActionRow>
    </Card>
  );
}
