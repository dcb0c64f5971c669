import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStudentName } from '@noticebook/domain';
import { IconButton, TabBar } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useStudentsWithClasses } from '@/hooks/students';
import { CaptureButton } from '../shared/CaptureButton';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useClassLabel } from '../shared/useClassLabel';
import { WorkspaceScreen } from '../shared/WorkspaceScreen';
import { EvidenceTab } from './components/EvidenceTab';

const tabs = [{ name: 'evidence', Content: EvidenceTab }] as const;

type StudentProfileScreenProps = StaticScreenProps<{
  studentId: string;
  /** The class that the profile was opened from. */
  classId?: string;
  tab?: (typeof tabs)[number]['name'];
}>;

export function StudentProfileScreen({
  route,
}: StudentProfileScreenProps): ReactElement {
  const { studentId, classId } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatClassLabel = useClassLabel();
  const [profile] = useStudentsWithClasses([studentId]);
  if (!profile) return <MissingRecordScreen title={t('profile.title')} />;

  const activeTab = tabs.find(tab => tab.name === route.params.tab) ?? tabs[0];
  return (
    <WorkspaceScreen
      title={formatStudentName(profile.student)}
      subtitle={formatClassLabel(profile.classes)}
      scroll={false}
      headerActions={
        <IconButton
          icon="edit"
          label={t('students.edit')}
          onPress={() => navigation.navigate('StudentEditor', { studentId })}
        />
      }
      toolbar={
        <TabBar
          tabs={tabs.map(({ name }) => ({
            value: name,
            label: t(`profile.tabs.${name}`),
          }))}
          value={activeTab.name}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
      floatingAction={
        <CaptureButton studentId={studentId} classId={classId} />
      }>
      <activeTab.Content studentId={studentId} />
    </WorkspaceScreen>
  );
}
