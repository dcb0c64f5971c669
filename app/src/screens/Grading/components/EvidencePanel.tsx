import { memo, useState, type ReactElement } from 'react';
import { Column, Row, Section } from '@/components/layouts';
import { Body, Caption, joinDetails, useFormatters } from '@/components/texts';
import { ChipGroup, IconButton } from '@/components/ui';
import type { FilingDetails } from '@/hooks/evidence/filings';
import type { QueueEntry } from '@/hooks/assessment/grades';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { evidenceKindStyles } from '@/screens/shared/evidence/evidenceKindStyles';
import { EvidenceViewer } from '@/screens/shared/viewer/EvidenceViewer';

function FilingView({ filing, evidence }: FilingDetails): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const details = [
    t(`filing.purposes.${filing.purpose}`),
    formatRelativeDateTime(evidence.capturedAt),
  ];
  return (
    <>
      <EvidenceViewer evidence={evidence} />
      <Row>
        <Column grow gap="none">
          {filing.caption ? <Body selectable>{filing.caption}</Body> : null}
          <Caption>{joinDetails(details)}</Caption>
        </Column>
        <IconButton
          icon="open-in-new"
          tone="secondary"
          label={t('grading.openFiling')}
          onPress={() => navigation.navigate('Filing', { filingId: filing.id })}
        />
      </Row>
    </>
  );
}

/** The student's evidence for the activity, one item at a time. It starts at new evidence, or else at the newest. */
export const EvidencePanel = memo(function EvidencePanel({
  entry: { grade, filings },
}: {
  entry: QueueEntry;
}): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const isNew = ({ filing }: FilingDetails): boolean =>
    grade.newFilingIds.includes(filing.id);
  const selected =
    filings.find(({ filing }) => filing.id === selectedId) ??
    filings.find(isNew) ??
    filings[0];
  const count = filings.length;

  return (
    <Section
      title={
        count > 1
          ? t('grading.evidenceWithCount', { count })
          : t('grading.evidence')
      }>
      {count > 1 && (
        <ChipGroup
          label={t('grading.evidence')}
          hideLabel
          layout="scroll"
          options={filings.map((details, index) => ({
            value: details.filing.id,
            icon: evidenceKindStyles[details.evidence.kind].icon,
            label: t(
              isNew(details)
                ? 'grading.newEvidenceOption'
                : 'grading.evidenceOption',
              {
                number: index + 1,
                kind: t(`evidence.kinds.${details.evidence.kind}`),
              },
            ),
          }))}
          value={selected?.filing.id}
          onChange={setSelectedId}
        />
      )}
      {selected ? (
        <FilingView {...selected} />
      ) : (
        <Caption>{t('grading.noEvidence')}</Caption>
      )}
    </Section>
  );
});
