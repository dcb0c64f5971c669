import {
  findRatedLevel,
  type Criterion,
  type Level,
  type MatchedStudent,
  type NewStudent,
  type PromptLevel,
  type QualityMatrix,
  type Ratings,
} from '@noticebook/domain';
import castArray from 'lodash/castArray';
import compact from 'lodash/compact';
import { joinDetails, useFormatters } from '@/components/texts';
import { useTranslation } from '@/locales/useTranslation';
import { classColors } from '@/themes';
import {
  fieldTypes,
  type ChangeField,
  type FieldType,
  type FieldValues,
} from './changeFields';
import { getRecordName, useFindRecord, type FindRecord } from './recordLookup';

/** The references through which a filing, a grade or an edit of one leads to its matrix. */
interface RatedSource {
  id?: string;
  matrixId?: string | null;
  activityId?: string | null;
}

function findMatrix(
  findRecord: FindRecord,
  source: RatedSource,
): QualityMatrix | undefined {
  // In an edit, `id` names a filing or, for a grade, its activity.
  const filing = findRecord('filings', source.id);
  const activity = findRecord(
    'activities',
    source.activityId ?? filing?.activityId ?? source.id,
  );
  return findRecord(
    'matrices',
    source.matrixId ?? filing?.matrixId ?? activity?.matrixId,
  );
}

/** Returns a function that formats the value of `source[field]` for the teacher, one list element per line. */
export function useFormatField(): (
  field: ChangeField,
  source: FieldValues,
) => string {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const findRecord = useFindRecord();

  function formatLevel({ label, points }: Level): string {
    return `${label} (${formatNumber(points)})`;
  }

  function formatRatings(ratings: Ratings, source: RatedSource): string {
    if (Object.keys(ratings).length === 0) return '';
    const matrix = findMatrix(findRecord, source);
    if (!matrix) return t('changes.values.deleted');
    return matrix.criteria
      .flatMap(({ id, label }) => {
        const level = findRatedLevel(matrix, ratings, id);
        return level ? `${label}: ${formatLevel(level)}` : [];
      })
      .join('\n');
  }

  function formatValue(
    type: FieldType,
    value: unknown,
    source: FieldValues,
  ): string {
    switch (type) {
      case 'text':
      case 'longText':
        return String(value);
      case 'number':
        return typeof value === 'number' ? formatNumber(value) : String(value);
      case 'index':
        return formatNumber(Number(value) + 1);
      case 'instant':
        return formatDateTime(String(value));
      case 'boolean':
        return t(value ? 'changes.values.yes' : 'changes.values.no');
      case 'option':
        return t(`changes.values.${value}`, { defaultValue: String(value) });
      case 'colour': {
        const color = classColors.find(candidate => candidate.value === value);
        return color ? t(`common.colors.${color.name}`) : String(value);
      }
      case 'promptLevel':
        return t(`trials.promptLevels.${value as PromptLevel}`);
      case 'ratings':
        return formatRatings(value as Ratings, source);
      case 'newStudents': {
        const { firstName, lastName, externalId, email, notes } =
          value as NewStudent;
        const name = compact([firstName, lastName]).join(' ');
        return joinDetails([name, externalId, email, notes]);
      }
      case 'matchedStudents': {
        const { studentId, externalId, email } = value as MatchedStudent;
        const name = formatValue('students', studentId, source);
        return joinDetails([name, externalId, email]);
      }
      case 'criteria': {
        const { label, descriptors = {} } = value as Criterion;
        return joinDetails([label, ...Object.values(descriptors)]);
      }
      case 'levels':
        return formatLevel(value as Level);
      default: {
        const record = findRecord(type, String(value));
        return record ? getRecordName(record) : t('changes.values.deleted');
      }
    }
  }

  return (field, source) =>
    castArray(source[field] ?? [])
      .map(value => formatValue(fieldTypes[field], value, source))
      .join('\n') || t('changes.values.empty');
}
