import { formatStudentName, type Student } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Body, Heading, Typography, useFormatters } from '@/components/texts';
import { Card, Notice, StatusDisc } from '@/components/ui';
import type { DeletionPreview } from '@/hooks/students/studentDeletion';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { EnrolmentDialog } from '@/screens/shared/students/EnrolmentDialog';

const countRows = [
  { name: 'goals', icon: 'flag' },
  { name: 'grades', icon: 'grading' },
  { name: 'filings', icon: 'collections-bookmark' },
  { name: 'evidence', icon: 'photo-library' },
  { name: 'deletedItems', icon: 'delete-forever' },
] as const;

interface DeletionSummaryProps {
  student: Student;
  counts: DeletionPreview['counts'];
}

export function DeletionSummary({
  student,
  counts,
}: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited } = useWindowLayout();
  const { formatNumber } = useFormatters();
  const [isEditingClasses, setIsEditingClasses] = useState(false);
  return (
    <Column>
      <Card>
        <Heading size="small">
          {t('studentDeletion.summaryTitle', {
            name: formatStudentName(student),
          })}
        </Heading>
        {countRows.map(({ name, icon }) => {
          const label = t(`studentDeletion.counts.${name}`);
          const value = counts[name];
          return (
            <Row
              key={name}
              accessible
              role="group"
              aria-label={t('profile.labelledCount', { label, value })}
              gap="md">
              {!isSpaceLimited && (
                <StatusDisc
                  icon={icon}
                  size="small"
                  tone={value > 0 ? 'error' : 'neutral'}
                />
              )}
              <Column grow>
                <Body>{label}</Body>
              </Column>
              <Typography variant="subheading" tone="heading">
                {formatNumber(value)}
              </Typography>
            </Row>
          );
        })}
      </Card>
      <Notice
        message={t('studentDeletion.unenrolHint')}
        actions={[
          {
            label: t('profile.editClasses'),
            onPress: () => setIsEditingClasses(true),
          },
        ]}
      />
      {isEditingClasses && (
        <EnrolmentDialog
          student={student}
          onClose={() => setIsEditingClasses(false)}
        />
      )}
    </Column>
  );
}
