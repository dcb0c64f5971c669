import {
  DEFAULT_DISCLOSURE_OPTIONS,
  formatStudentName,
  hasPicture,
  isReportEmpty,
  type Student,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { AsideList, Section } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Card, CheckboxRow, ListRow, StatusDisc } from '@/components/ui';
import { usePrintReport } from '@/hooks/exports/reportPrinting';
import {
  MAX_PICTURE_COUNT,
  useStudentReport,
  useUnavailablePictureIds,
} from '@/hooks/exports/reports';
import { useHasAllRecords, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { DisclosureFields } from '@/screens/shared/students/DisclosureFields';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { EvidenceChoice } from './components/EvidenceChoice';
import { PeriodFields } from './components/PeriodFields';
import { ReportFooter } from './components/ReportFooter';
import { SummaryDialog } from './components/SummaryDialog';
import { convertToPeriod, getRecentRange, isRangeValid } from './reportPeriod';
import { useReportSummary } from './useReportSummary';

function ReportForm({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const printReport = usePrintReport();
  const [range, setRange] = useState(() => getRecentRange('quarter'));
  const [options, setOptions] = useState(DEFAULT_DISCLOSURE_OPTIONS);
  const [includesGoals, setIncludesGoals] = useState(true);
  const [includesMarks, setIncludesMarks] = useState(true);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [summary, setSummary] = useReportSummary();
  const [isEditingSummary, setIsEditingSummary] = useState(false);

  const period = convertToPeriod(range);
  const { report: fullReport, sensitiveContent } = useStudentReport(student, {
    ...options,
    ...period,
  });
  const { goals, classMarks, evidenceItems } = fullReport;
  const report = {
    ...fullReport,
    summary: summary.trim(),
    goals: includesGoals ? goals : [],
    classMarks: includesMarks ? classMarks : [],
    evidenceItems: evidenceItems.filter(({ evidence }) =>
      selectedIds.includes(evidence.id),
    ),
  };
  const selectedCount = report.evidenceItems.length;
  const pictures = report.evidenceItems
    .map(({ evidence }) => evidence)
    .filter(hasPicture);
  const unavailableIds = useUnavailablePictureIds(
    pictures.slice(0, MAX_PICTURE_COUNT),
  );
  const expectedPictures = pictures.filter(
    ({ id }) => !unavailableIds.includes(id),
  );

  const selectionAction =
    selectedCount > 0
      ? {
          label: t('evidence.selection.none'),
          onPress: () => setSelectedIds([]),
        }
      : {
          label: t('evidence.selection.all'),
          onPress: () =>
            setSelectedIds(evidenceItems.map(({ evidence }) => evidence.id)),
        };

  const optionFields = (
    <>
      <PeriodFields range={range} onChange={setRange} />
      <Section title={t('reports.contents')}>
        <Card gap="none">
          <CheckboxRow
            label={t('reports.goals', { total: goals.length })}
            checked={includesGoals}
            onChange={setIncludesGoals}
          />
          <CheckboxRow
            label={t('reports.marks', {
              total: sumBy(classMarks, ({ marks }) => marks.length),
            })}
            checked={includesMarks}
            onChange={setIncludesMarks}
          />
        </Card>
        <ListRow
          leading={<StatusDisc icon="edit-note" tone="primary" />}
          title={t(report.summary ? 'reports.summary' : 'reports.addSummary')}
          subtitle={report.summary || t('reports.summaryPurpose')}
          onPress={() => setIsEditingSummary(true)}
        />
      </Section>
      <DisclosureFields
        sensitiveContent={sensitiveContent}
        options={options}
        onChange={setOptions}
      />
    </>
  );

  const header = (
    <Section
      title={t('reports.evidence')}
      action={evidenceItems.length > 0 ? selectionAction : undefined}>
      <Caption>
        {t(
          evidenceItems.length > 0
            ? 'reports.evidenceHint'
            : 'reports.noEvidence',
        )}
      </Caption>
    </Section>
  );

  return (
    <WorkspaceScreen
      title={t('reports.title')}
      subtitle={formatStudentName(student)}
      scroll={false}
      footer={
        <ReportFooter
          selectedCount={selectedCount}
          evidenceCount={evidenceItems.length}
          pictureCount={pictures.length}
          unavailablePictureCount={unavailableIds.length}
          disabled={!isRangeValid(range) || isReportEmpty(report)}
          onPrint={signal =>
            printReport({ report, period, expectedPictures }, signal)
          }
        />
      }>
      <AsideList
        aside={optionFields}
        header={header}
        data={[...evidenceItems].reverse()}
        keyExtractor={({ evidence }) => evidence.id}
        renderItem={({ item }) => (
          <EvidenceChoice
            item={item}
            checked={selectedIds.includes(item.evidence.id)}
            isPictureUnavailable={unavailableIds.includes(item.evidence.id)}
            onToggle={() => setSelectedIds(ids => xor(ids, [item.evidence.id]))}
          />
        )}
      />
      {isEditingSummary && (
        <SummaryDialog
          summary={summary}
          onChange={setSummary}
          onClose={() => setIsEditingSummary(false)}
        />
      )}
    </WorkspaceScreen>
  );
}

export function StudentReportScreen({
  route,
}: StaticScreenProps<{ studentId: string }>): ReactElement {
  const { t } = useTranslation();
  const student = useRecord('students', route.params.studentId);
  // Until every filing has loaded, shared evidence could pass as the student's own.
  const isLoaded = useHasAllRecords();
  if (!student || !isLoaded)
    return <MissingRecordScreen title={t('reports.title')} />;
  return <ReportForm key={student.id} student={student} />;
}
