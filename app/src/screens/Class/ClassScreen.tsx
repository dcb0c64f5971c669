import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListDetail } from '@/components/layouts';
import { IconButton, TabBar } from '@/components/ui';
import { useActiveClasses, useClassRecordIds } from '@/hooks/classes/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { CaptureButton } from '@/screens/shared/capture/CaptureButton';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { ActivitiesTab } from './components/ActivitiesTab';
import { AnnouncementsTab } from './components/AnnouncementsTab';
import { ArchivedNotice } from './components/ArchivedNotice';
import { ClassesPane } from './components/ClassesPane';
import { ClassMenu } from './components/ClassMenu';
import { GoalsTab } from './components/GoalsTab';
import { ModulesTab } from './components/ModulesTab';
import { StudentsTab } from './components/StudentsTab';

const tabs = [
  { name: 'students', Content: StudentsTab },
  { name: 'activities', Content: ActivitiesTab },
  { name: 'modules', Content: ModulesTab },
  { name: 'announcements', Content: AnnouncementsTab },
  { name: 'goals', Content: GoalsTab },
] as const;

type ClassScreenProps = StaticScreenProps<{
  classId: string;
  tab?: (typeof tabs)[number]['name'];
}>;

export function ClassScreen({ route }: ClassScreenProps): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const schoolClass = useRecord('classes', classId);
  const recordIds = useClassRecordIds(classId);
  const { hasTwoPanes, columnCount } = useWindowLayout();
  const classCount = useActiveClasses().length;
  const hasClassesPane = hasTwoPanes && columnCount === 3 && classCount > 1;
  if (!schoolClass) return <MissingRecordScreen title={t('classes.title')} />;

  const activeTab = tabs.find(tab => tab.name === route.params.tab) ?? tabs[0];
  return (
    <ListDetail
      list={hasClassesPane && <ClassesPane classId={classId} />}
      detail={
        <WorkspaceScreen
          key={classId}
          {...(hasClassesPane && { onBack: undefined })}
          title={schoolClass.name}
          subtitle={schoolClass.term}
          scroll={false}
          recordIds={recordIds}
          headerActions={
            <>
              <IconButton
                icon="edit"
                label={t('classes.edit')}
                onPress={() => navigation.navigate('ClassEditor', { classId })}
              />
              <ClassMenu schoolClass={schoolClass} />
            </>
          }
          toolbar={
            <>
              {schoolClass.archived && (
                <ArchivedNotice schoolClass={schoolClass} />
              )}
              <TabBar
                tabs={tabs.map(({ name }) => ({
                  value: name,
                  label: t(`classes.tabs.${name}`),
                }))}
                value={activeTab.name}
                onChange={tab => navigation.setParams({ tab })}
              />
            </>
          }
          floatingAction={<CaptureButton classId={classId} />}>
          <activeTab.Content classId={classId} />
        </WorkspaceScreen>
      }
    />
  );
}
