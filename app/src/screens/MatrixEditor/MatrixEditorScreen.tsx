import type { QualityMatrix } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { FormTextField } from '@/components/forms';
import { StickyColumn } from '@/components/layouts/StickyColumn';
import { BelowFold, SideBySide } from '@/components/layouts';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useHasAllRecords, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { CriterionFields } from './components/CriterionFields';
import { LevelFields } from './components/LevelFields';
import { MatrixNotice } from './components/MatrixNotice';
import { MatrixPreview } from './components/MatrixPreview';
import {
  buildFormValues,
  matrixFormSchema,
  removeUnusedCriteria,
  type MatrixFields,
} from './matrixForm';
import { useSaveMatrix } from './useSaveMatrix';

const DEFAULT_LEVELS = ['low', 'middle', 'high'] as const;

interface MatrixEditorProps {
  matrix: QualityMatrix | undefined;
  /** The matrix that a new one starts as a copy of. */
  template: QualityMatrix | undefined;
  newMatrixId: string | undefined;
}

function MatrixEditor({
  matrix,
  template,
  newMatrixId,
}: MatrixEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { generateId } = useServices();
  const isSideBySide = useWindowLayout().columnCount === 3;
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();

  function buildInitialFields(): MatrixFields {
    if (matrix) return matrix;
    if (template)
      return {
        ...template,
        name: t('matrices.copyName', { name: template.name }),
      };
    return {
      name: '',
      criteria: [{ id: generateId(), label: '' }],
      levels: DEFAULT_LEVELS.map((level, index) => ({
        id: generateId(),
        label: t(`matrices.defaultLevels.${level}`),
        points: index + 1,
      })),
    };
  }

  const [original] = useState(matrix);
  const [defaultValues] = useState(() => buildFormValues(buildInitialFields()));
  const { form, submit, formError } = useEditorForm({
    schema: matrixFormSchema,
    defaultValues,
    save: useSaveMatrix(original, newMatrixId),
    onSaved: () => navigation.goBack(),
  });
  // A conflict concerns a whole list, which has no input to show it.
  const { errors } = form.formState;
  const listError = errors.criteria?.message ?? errors.levels?.message;

  function saveMatrix(): Promise<void> {
    removeUnusedCriteria(form);
    return submit();
  }

  return (
    <WorkspaceScreen
      width={isSideBySide ? 'content' : 'form'}
      title={matrix ? t('matrices.edit') : t('matrices.create')}
      scrollRef={scrollRef}
      recordIds={matrix && [matrix.id]}
      footer={
        <SaveFooter onSave={saveMatrix} error={formError ?? listError} />
      }>
      {matrix && <MatrixNotice matrix={matrix} />}
      <SideBySide
        ratio="narrowAside"
        isSideBySide={isSideBySide}
        aside={
          <>
            <FormTextField
              control={form.control}
              name="name"
              label={t('matrices.name')}
              placeholder={t('matrices.namePlaceholder')}
              autoFocus={!matrix}
            />
            <CriterionFields form={form} />
            <LevelFields form={form} />
          </>
        }>
        <BelowFold>
          <StickyColumn
            scrollRef={isSideBySide ? scrollRef : undefined}
            style={isSideBySide && { flexGrow: 1 }}>
            <MatrixPreview form={form} />
          </StickyColumn>
        </BelowFold>
      </SideBySide>
    </WorkspaceScreen>
  );
}

type MatrixEditorParams = {
  /** The matrix to edit. Without it, the editor creates one. */
  matrixId?: string;
  /** The matrix to duplicate. */
  templateId?: string;
  /** The id to create the matrix under, so that the caller can select it. */
  newMatrixId?: string;
};

export function MatrixEditorScreen({
  route,
}: StaticScreenProps<MatrixEditorParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const { matrixId, templateId, newMatrixId } = route.params ?? {};
  const matrix = useRecord('matrices', matrixId);
  const template = useRecord('matrices', templateId);
  // Whether an edit needs a replacement matrix depends on the filings and grades.
  const isLoaded = useHasAllRecords();
  if ((matrixId && !(matrix && isLoaded)) || (templateId && !template))
    return <MissingRecordScreen title={t('matrices.edit')} />;
  return (
    <MatrixEditor
      key={matrixId}
      matrix={matrix}
      template={template}
      newMatrixId={newMatrixId}
    />
  );
}
