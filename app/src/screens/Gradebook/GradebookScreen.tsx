import type { Gradebook, SchoolClass } from '@noticebook/domain';
import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { Column } from '@/components/layouts';
import { Caption } from '@/components/texts';
import {
  Button,
  EmptyState,
  hasHardwareKeyboard,
  IconButton,
  useKeyboardShortcuts,
} from '@/components/ui';
import { cardSurface } from '@/components/ui/content/Card';
import { useGradebook } from '@/hooks/assessment/gradebook';
import { useStackNavigation } from '@/hooks/navigation';
import { useHasAllRecords, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { CellInput } from './components/CellInput';
import { GradebookGrid } from './components/GradebookGrid';
import { MarkEditor } from './components/MarkEditor';
import { SelectionToolbar } from './components/SelectionToolbar';
import { useGradebookEditor } from './useGradebookEditor';

/** A card on a wide window, and edge to edge on a phone. */
const Sheet = styled.View<{ $isWide: boolean }>`
  ${cardSurface}
  flex: 1;
  overflow: hidden;
  ${({ theme, $isWide }) =>
    $isWide
      ? `margin: ${theme.space.sm}px ${theme.sizes.pageMargin}px;`
      : 'border-radius: 0px; border-left-width: 0px; border-right-width: 0px; border-bottom-width: 0px;'}
`;

const KeyboardHint = styled(Caption)`
  padding: 0px ${({ theme }) => theme.sizes.pageMargin}px
    ${({ theme }) => theme.space.sm}px;
`;

interface ClassGradebookProps {
  schoolClass: SchoolClass;
  gradebook: Gradebook;
}

function ClassGradebook({
  schoolClass,
  gradebook,
}: ClassGradebookProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const editor = useGradebookEditor(gradebook);
  useKeyboardShortcuts(
    [{ key: 'z', modifier: 'primary', run: editor.undoChange }],
    useIsFocused(),
  );

  const { mark } = editor.selection;
  const editsInCell = isWide && CellInput !== undefined;
  const footer = !editsInCell && editor.isEditing && mark && (
    <MarkEditor editor={editor} mark={mark} />
  );
  const exportAction = {
    icon: 'ios-share',
    label: t('gradebook.export.action'),
    onPress() {
      if (editor.finishEditing())
        navigation.navigate('GradebookExport', { classId: schoolClass.id });
    },
  } as const;

  return (
    <WorkspaceScreen
      title={t('gradebook.title')}
      subtitle={schoolClass.name}
      width="full"
      scroll={false}
      recordIds={mark && [mark.grade.id]}
      headerActions={
        <>
          <IconButton
            icon="undo"
            label={t('gradebook.undo')}
            disabled={!editor.canUndo}
            onPress={editor.undoChange}
          />
          {isWide ? (
            <Button {...exportAction} variant="tertiary" size="medium" />
          ) : (
            <IconButton {...exportAction} />
          )}
        </>
      }
      toolbar={editsInCell && <SelectionToolbar editor={editor} />}
      footer={footer}>
      <Column
        grow
        gap="none"
        style={{ paddingBottom: footer ? 0 : insets.bottom }}>
        <Sheet $isWide={isWide}>
          <GradebookGrid
            gradebook={gradebook}
            editor={editor}
            editsInCell={editsInCell}
          />
        </Sheet>
        {editsInCell && hasHardwareKeyboard() && (
          <KeyboardHint align="center">
            {t('gradebook.keyboardHint')}
          </KeyboardHint>
        )}
      </Column>
    </WorkspaceScreen>
  );
}

function EmptyGradebook({
  schoolClass: { id: classId, name },
  gradebook,
}: ClassGradebookProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const subject = gradebook.rows.length === 0 ? 'students' : 'activities';
  return (
    <WorkspaceScreen title={t('gradebook.title')} subtitle={name} centered>
      <EmptyState
        icon="grid-on"
        title={t(`${subject}.emptyTitle`)}
        message={t('gradebook.emptyMessage')}
        action={{
          icon: 'add',
          label: t(`${subject}.add`),
          onPress: () =>
            navigation.navigate(
              subject === 'students' ? 'StudentEditor' : 'ActivityEditor',
              { classId },
            ),
        }}
      />
    </WorkspaceScreen>
  );
}

export function GradebookScreen({
  route,
}: StaticScreenProps<{ classId: string }>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation();
  const schoolClass = useRecord('classes', classId);
  const gradebook = useGradebook(classId);
  // Before the grades have loaded, marked work would show as missing.
  const isLoaded = useHasAllRecords();
  if (!schoolClass || !isLoaded)
    return <MissingRecordScreen title={t('gradebook.title')} />;

  const isEmpty = gradebook.rows.length === 0 || gradebook.columns.length === 0;
  const Content = isEmpty ? EmptyGradebook : ClassGradebook;
  return (
    <Content key={classId} schoolClass={schoolClass} gradebook={gradebook} />
  );
}
