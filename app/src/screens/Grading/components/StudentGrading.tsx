import { formatStudentName, hasMark } from '@noticebook/domain';
import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useImperativeHandle,
  type ReactElement,
  type Ref,
} from 'react';
import { useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { FormSwitch } from '@/components/forms';
import { Column, Row, SideBySide } from '@/components/layouts';
import {
  Button,
  Chip,
  hasHardwareKeyboard,
  Notice,
  useDismissToast,
} from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useIsCompactLandscape, useWindowLayout } from '@/themes';
import { StudentCaptureButton } from '@/screens/shared/capture/StudentCaptureButton';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import type { GradeSaver } from '../useGradeSaver';
import { useGradingActions, type GradingActions } from '../useGradingActions';
import { useGradingShortcuts } from '../useGradingShortcuts';
import { EvidencePanel } from './EvidencePanel';
import { FeedbackField } from './FeedbackField';
import { MarkFields } from './MarkFields';
import { SaveButtons } from './SaveButtons';
import { ScoreSuggestion } from './ScoreSuggestion';
import { ShortcutHelp } from './ShortcutHelp';
import { StudentPager, type StudentPagerProps } from './StudentPager';

export type StudentGradingHandle = Pick<GradingActions, 'selectStudent'>;

interface StudentGradingProps extends StudentPagerProps {
  saver: GradeSaver;
  /** Whether any student has evidence for the activity, so that the layout is the same for all. */
  hasAnyEvidence: boolean;
  ref: Ref<StudentGradingHandle>;
}

/** The grading screen for one student. */
export function StudentGrading({
  saver,
  hasAnyEvidence,
  ref,
  ...pagerProps
}: StudentGradingProps): ReactElement {
  const { entry, index } = pagerProps;
  const { activity, student, grade } = entry;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runAction = useRunAction();
  const dismissToast = useDismissToast();
  const { isWide, isSpaceLimited, hasTwoPanes } = useWindowLayout();
  const scrollsPager = useIsCompactLandscape() || isSpaceLimited;
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const actions = useGradingActions(pagerProps, saver);
  const { form, formError } = actions;
  const { isDirty } = form.formState;
  const isExcused = useWatch({ control: form.control, name: 'excused' });
  const hasShortcuts = useIsFocused() && hasHardwareKeyboard();
  useGradingShortcuts({ actions, saver, index, isEnabled: hasShortcuts });
  useImperativeHandle(ref, () => actions);

  // The previous student's toast covers part of the matrix, where a tap for a level would hit Undo.
  useEffect(() => {
    if (isDirty) dismissToast();
  }, [isDirty, dismissToast]);

  const target = {
    classId: activity.classId,
    activityId: activity.id,
    studentId: student.id,
  };
  const pager = (
    <StudentPager {...pagerProps} onSelect={actions.selectStudent} />
  );
  const hasEvidenceColumn = isWide && hasAnyEvidence;

  return (
    <WorkspaceScreen
      width={hasEvidenceColumn || entry.matrix ? 'content' : 'form'}
      title={formatStudentName(student)}
      subtitle={activity.title}
      {...(hasTwoPanes && { onBack: undefined })}
      recordIds={[grade.id]}
      scrollRef={scrollRef}
      headerActions={entry.isEnrolled && <StudentCaptureButton {...target} />}
      toolbar={!scrollsPager && pager}
      footer={
        <>
          {formError ? <Notice tone="error" message={formError} /> : null}
          <ScoreSuggestion form={form} entry={entry} placement="footer" />
          <SaveButtons actions={actions} />
          {hasShortcuts && (
            <ShortcutHelp levelCount={entry.matrix?.levels.length} />
          )}
        </>
      }>
      {scrollsPager && pager}
      <SideBySide
        ratio="narrowAside"
        isSideBySide={hasEvidenceColumn}
        scrollRef={scrollRef}
        aside={
          <Column>
            {(hasEvidenceColumn || entry.filings.length > 0) && (
              <EvidencePanel entry={entry} />
            )}
            {entry.isEnrolled && (
              <Row wrap>
                <Chip
                  icon="videocam"
                  label={t('grading.record')}
                  onPress={() =>
                    navigation.navigate('Capture', { ...target, mode: 'video' })
                  }
                />
                {!grade.excused && (
                  <Chip
                    icon="remove-circle-outline"
                    label={t('grading.excuse')}
                    onPress={actions.excuseAndAdvance}
                  />
                )}
              </Row>
            )}
          </Column>
        }>
        {(grade.excused || isExcused) && (
          <FormSwitch
            control={form.control}
            name="excused"
            label={t('grading.statuses.excused')}
            description={t('grading.excusedHint')}
          />
        )}
        <MarkFields form={form} entry={entry} hasShortcuts={hasShortcuts} />
        <FeedbackField form={form} activityId={activity.id} />
        {hasMark(grade) && (
          <Button
            variant="destructiveTertiary"
            size="medium"
            icon="backspace"
            label={t('grading.clear')}
            onPress={() => runAction(actions.clearGrade)}
          />
        )}
      </SideBySide>
    </WorkspaceScreen>
  );
}
