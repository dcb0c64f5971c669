import type { SchoolClass } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '@/components/forms';
import { Column, Row } from '@/components/layouts';
import { Body, Caption } from '@/components/texts';
import { Button, Card, Icon, Notice, StatusDisc } from '@/components/ui';
import {
  useDescribeRosterError,
  useRosterFile,
} from '@/hooks/students/rosters';
import { useIsOnline } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';
import type { RosterSource } from '@/services/rosters/rosterFile';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

interface SourceStepProps {
  schoolClass: SchoolClass | undefined;
  control: Control<{ text: string }>;
  textError: string | undefined;
  onPreviewText(): Promise<void>;
  /** `source` is undefined if the teacher picked no file. */
  onReadFile(source: RosterSource | undefined): void;
}

export function SourceStep({
  schoolClass,
  control,
  textError,
  onPreviewText,
  onReadFile,
}: SourceStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const describeError = useDescribeRosterError();
  const rosterFile = useRosterFile();
  const [fileError, setFileError] = useState<string>();

  async function chooseFile(): Promise<void> {
    setFileError(undefined);
    try {
      onReadFile(await rosterFile.mutateAsync());
    } catch (error) {
      setFileError(describeError(error));
    }
  }

  return (
    <WorkspaceScreen
      width="form"
      title={t(schoolClass ? 'rosters.title' : 'rosters.importClasses')}
      subtitle={schoolClass?.name}
      footer={
        <SaveFooter
          label={t('rosters.preview')}
          error={textError}
          onSave={onPreviewText}
        />
      }>
      {!schoolClass && <Body>{t('rosters.importClassesHint')}</Body>}
      <Card gap="md">
        <Row gap="md">
          <StatusDisc icon="upload-file" tone="primary" />
          <Body strong>{t('rosters.fileTitle')}</Body>
        </Row>
        <Caption>
          {isOnline ? t('rosters.fileMessage') : t('rosters.fileOffline')}
        </Caption>
        {fileError ? <Notice tone="error" message={fileError} /> : null}
        <Button
          variant="secondary"
          size="medium"
          label={t('rosters.chooseFile')}
          loading={rosterFile.isPending}
          onPress={chooseFile}
        />
      </Card>
      <FormTextField
        control={control}
        name="text"
        label={t('rosters.pasteLabel')}
        placeholder={t(
          schoolClass
            ? 'rosters.pastePlaceholder'
            : 'rosters.pasteClassesPlaceholder',
        )}
        hint={t('rosters.pasteHint')}
        multiline
        minLines={6}
        maxLines={8}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      <Row align="flex-start">
        <Icon name="lock-outline" size={20} tone="secondary" />
        <Column grow>
          <Caption>{t('rosters.privacy')}</Caption>
        </Column>
      </Row>
    </WorkspaceScreen>
  );
}
