import { formatStudentName, type Student } from '@noticebook/domain';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { joinDetails } from '@/components/texts';
import { Avatar, Button, ListRow } from '@/components/ui';
import { useStudentSearch } from '@/hooks/students/students';
import { useTranslation } from '@/locales/useTranslation';
import { useClassLabel } from '../classes/useClassLabel';

const MAX_MATCH_COUNT = 3;

interface ExistingStudentMatchesProps {
  /** What the teacher has typed for a new student so far. */
  draft: {
    firstName?: string | null;
    lastName?: string | null;
    externalId?: string | null;
  };
  excludedIds: string[];
  onSelect(student: Student): void | Promise<void>;
}

/** Offers the existing students who match a new one, so that one child stays one record. */
export function ExistingStudentMatches({
  draft,
  excludedIds,
  onSelect,
}: ExistingStudentMatchesProps): ReactElement | null {
  const { t } = useTranslation();
  const formatClassLabel = useClassLabel();
  const externalId = draft.externalId?.trim() ?? '';
  const idMatches = useStudentSearch(externalId).filter(
    ({ student }) => student.externalId === externalId,
  );
  const nameMatches = useStudentSearch(
    `${draft.firstName ?? ''} ${draft.lastName ?? ''}`,
  );
  const matches = uniqBy(
    [...idMatches, ...nameMatches],
    ({ student }) => student.id,
  )
    .filter(({ student }) => !excludedIds.includes(student.id))
    .slice(0, MAX_MATCH_COUNT);
  if (matches.length === 0) return null;
  return (
    <Section title={t('students.existingMatches')} gap="none">
      {matches.map(({ student, classes }) => {
        const name = formatStudentName(student);
        return (
          <ListRow
            key={student.id}
            variant="plain"
            leading={<Avatar name={name} seed={student.id} size="small" />}
            title={name}
            subtitle={joinDetails([
              formatClassLabel(classes),
              student.externalId,
            ])}
            actions={
              <Button
                variant="secondary"
                size="small"
                label={t('common.add')}
                aria-label={t('students.addExisting', { name })}
                onPress={() => onSelect(student)}
              />
            }
          />
        );
      })}
    </Section>
  );
}
