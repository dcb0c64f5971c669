import { formatStudentName } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionMenu, IconButton, TabBar } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useStudentsWithClasses } from '@/hooks/students/students';
import { useTranslation } from '@/locales/useTranslation';
import { EnrolmentDialog } from '@/screens/shared/students/EnrolmentDialog';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { StudentCaptureButton } from '@/screens/shared/capture/StudentCaptureButton';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { EvidenceTab } from './components/EvidenceTab';
import { GoalsTab } from './components/GoalsTab';
import { GradesTab } from './components/GradesTab';
import { OverviewTab } from './components/OverviewTab';
import type { ProfileTabName } from './components/profileTabProps';

const tabs = [
  { name: 'overview', Content: OverviewTab, isList: false },
  { name: 'evidence', Content: EvidenceTab, isList: true },
  { name: 'goals', Content: GoalsTab, isList: true },
  { name: 'grades', Content: GradesTab, isList: true },
] as const;

type StudentProfileScreenProps = StaticScreenProps<{
  studentId: string;
  /** The class that the profile was opened from. */
  classId?: string;
  tab?: ProfileTabName;
}>;

export function StudentProfileScreen({
  route,
}: StudentProfileScreenProps): ReactElement {
  const { studentId, classId } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [profile] = useStudentsWithClasses([studentId]);
  const [isEditingClasses, setIsEditingClasses] = useState(false);
  if (!profile) return <MissingRecordScreen title={t('profile.title')} />;

  function selectTab(tab: ProfileTabName): void {
    navigation.setParams({ tab });
  }

  const activeTab = tabs.find(tab => tab.name === route.params.tab) ?? tabs[0];
  return (
    <WorkspaceScreen
      title={formatStudentName(profile.student)}
      recordIds={[studentId]}
      scroll={!activeTab.isList}
      headerActions={
        <>
          <IconButton
            icon="edit"
            label={t('students.edit')}
            onPress={() => navigation.navigate('StudentEditor', { studentId })}
          />
          <ActionMenu
            actions={[
              {
                icon: 'school',
                label: t('profile.editClasses'),
                onPress: () => setIsEditingClasses(true),
              },
              {
                icon: 'description',
                label: t('reports.create'),
                onPress: () =>
                  navigation.navigate('StudentReport', { studentId }),
              },
              {
                icon: 'download',
                label: t('reports.export.title'),
                onPress: () =>
                  navigation.navigate('StudentExport', { studentId }),
              },
              {
                icon: 'delete-outline',
                label: t('studentDeletion.title'),
                destructive: true,
                onPress: () =>
                  navigation.navigate('StudentDeletion', { studentId }),
              },
            ]}
          />
        </>
      }
      toolbar={
        <TabBar
          tabs={tabs.map(({ name }) => ({
            value: name,
            label: t(`profile.tabs.${name}`),
          }))}
          value={activeTab.name}
          onChange={selectTab}
        />
      }
      floatingAction={
        <StudentCaptureButton
          variant="floating"
          studentId={studentId}
          classId={classId}
        />
      }>
      <activeTab.Content
        {...profile}
        classId={classId}
        onSelectTab={selectTab}
        onEditClasses={() => setIsEditingClasses(true)}
      />
      {isEditingClasses && (
        <EnrolmentDialog
          student={profile.student}
          onClose={() => setIsEditingClasses(false)}
        />
      )}
    </WorkspaceScreen>
  );
}
