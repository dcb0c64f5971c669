import type { DisclosureOptions, SensitiveContent } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Row, Section } from '@/components/layouts';
import { Body, Caption } from '@/components/texts';
import { Button, Card, CheckboxRow, Dialog } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

interface DisclosureFieldsProps {
  sensitiveContent: SensitiveContent;
  options: DisclosureOptions;
  onChange: (options: DisclosureOptions) => void;
}

/** Says what a report or export leaves out and why, with a checkbox for each kind that exists. */
export function DisclosureFields({
  sensitiveContent,
  options,
  onChange,
}: DisclosureFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isReadingMentions, setIsReadingMentions] = useState(false);
  const { sharedEvidenceCount, mentions, hasNotes } = sensitiveContent;
  const hasSensitiveContent =
    sharedEvidenceCount > 0 || mentions.length > 0 || hasNotes;
  return (
    <Section title={t('reports.privacy.title')}>
      <Card gap="md">
        <Caption>
          {t(
            hasSensitiveContent
              ? 'reports.privacy.leftOut'
              : 'reports.privacy.nothingLeftOut',
          )}
        </Caption>
        {hasNotes && (
          <CheckboxRow
            label={t('reports.privacy.notes')}
            description={t('reports.privacy.notesReason')}
            checked={options.includeNotes}
            onChange={includeNotes => onChange({ ...options, includeNotes })}
          />
        )}
        {sharedEvidenceCount > 0 && (
          <CheckboxRow
            label={t('reports.privacy.shared', { total: sharedEvidenceCount })}
            description={t('reports.privacy.sharedReason')}
            checked={options.includeSharedEvidence}
            onChange={includeSharedEvidence =>
              onChange({ ...options, includeSharedEvidence })
            }
          />
        )}
        {mentions.length > 0 && (
          <>
            <CheckboxRow
              label={t('reports.privacy.mentions', { total: mentions.length })}
              description={t('reports.privacy.mentionsReason')}
              checked={options.includeMentions}
              onChange={includeMentions =>
                onChange({ ...options, includeMentions })
              }
            />
            <Row>
              <Button
                variant="secondary"
                size="small"
                label={t('reports.privacy.readMentions')}
                onPress={() => setIsReadingMentions(true)}
              />
            </Row>
          </>
        )}
      </Card>
      <Dialog
        visible={isReadingMentions}
        title={t('reports.privacy.mentionsTitle')}
        onClose={() => setIsReadingMentions(false)}>
        {mentions.map(text => (
          <Card key={text}>
            <Body>{text}</Body>
          </Card>
        ))}
      </Dialog>
    </Section>
  );
}
