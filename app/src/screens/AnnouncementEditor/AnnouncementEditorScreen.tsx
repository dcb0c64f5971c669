import {
  buildEdit,
  derivePublication,
  type Announcement,
  type SchoolClass,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/forms';
import { Caption, useFormatters } from '@/components/texts';
import { Button, Notice, useToast } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useCommand, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { OtherClassesField } from '@/screens/shared/classes/OtherClassesField';
import { useSaveInOtherClasses } from '@/screens/shared/classes/useSaveInOtherClasses';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useDeleteAnnouncement } from '@/screens/shared/classes/useDeleteAnnouncement';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import {
  announcementFormSchema,
  BLANK_ANNOUNCEMENT,
  type AnnouncementFields,
  type AnnouncementFormValues,
} from './announcementForm';
import { TimingFields } from './components/TimingFields';

interface AnnouncementEditorProps {
  announcement: Announcement | undefined;
  schoolClass: SchoolClass;
}

function AnnouncementEditor({
  announcement,
  schoolClass,
}: AnnouncementEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { generateId } = useServices();
  const createAnnouncement = useCommand('createAnnouncement');
  const updateAnnouncement = useCommand('updateAnnouncement');
  const saveInOtherClasses = useSaveInOtherClasses();
  const [otherClassIds, setOtherClassIds] = useState<string[]>([]);
  const [initialFields] = useState<AnnouncementFields>(
    announcement ?? BLANK_ANNOUNCEMENT,
  );
  const publishedAt =
    announcement?.status === 'published' ? announcement.publishAt : null;

  function postToClass(
    classId: string,
    fields: AnnouncementFields,
  ): Promise<void> {
    return createAnnouncement({
      ...fields,
      id: generateId(),
      classId,
      createdAt: new Date().toISOString(),
    });
  }

  async function postToOtherClasses(
    fields: AnnouncementFields,
    outcome: string,
  ): Promise<void> {
    const isSaved = await saveInOtherClasses(otherClassIds, classId =>
      postToClass(classId, fields),
    );
    if (!isSaved) return;
    showToast({
      message: t('announcements.outcomeInClasses', {
        outcome,
        count: 1 + otherClassIds.length,
      }),
    });
  }

  function saveAnnouncement(fields: AnnouncementFields): Promise<void> {
    if (!announcement) return postToClass(schoolClass.id, fields);
    const shownFields = publishedAt ? pick(fields, 'title', 'body') : fields;
    return updateAnnouncement({
      id: announcement.id,
      ...buildEdit(initialFields, shownFields),
    });
  }

  const { form, submit, formError, allowLeaving } = useEditorForm<
    AnnouncementFormValues,
    AnnouncementFields
  >({
    schema: announcementFormSchema,
    defaultValues: initialFields,
    save: saveAnnouncement,
    onSaved(fields) {
      const { status } = derivePublication(fields, new Date().toISOString());
      const outcome = publishedAt
        ? t('announcements.saved')
        : t(`announcements.outcomes.${status}`);
      if (otherClassIds.length > 0) void postToOtherClasses(fields, outcome);
      else showToast({ message: outcome });
      navigation.goBack();
    },
  });
  const { control, setValue } = form;
  const status = useWatch({ control, name: 'status' });
  const deleteAnnouncement = useDeleteAnnouncement(() => {
    allowLeaving();
    navigation.goBack();
  });

  // The server may publish while the form is open. The hidden time field must then not fail validation.
  useEffect(() => {
    if (publishedAt) setValue('status', 'published');
  }, [publishedAt, setValue]);

  return (
    <WorkspaceScreen
      width="form"
      title={announcement ? t('announcements.edit') : t('announcements.add')}
      subtitle={schoolClass.name}
      recordIds={announcement && [announcement.id]}
      footer={
        <SaveFooter
          label={publishedAt ? undefined : t(`announcements.submit.${status}`)}
          onSave={submit}
          error={formError}
        />
      }>
      {publishedAt !== null && (
        <Notice
          tone="success"
          message={t('announcements.publishedNotice', {
            time: formatDateTime(publishedAt),
          })}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('announcements.title')}
        placeholder={t('announcements.titlePlaceholder')}
        autoFocus={!announcement}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('announcements.body')}
        multiline
        minLines={5}
      />
      {publishedAt === null && <TimingFields form={form} />}
      {!announcement && (
        <OtherClassesField
          label={t('copies.alsoPostTo')}
          hint={t('copies.alsoPostHint')}
          classId={schoolClass.id}
          values={otherClassIds}
          onChange={setOtherClassIds}
        />
      )}
      <Caption>{t('announcements.audienceHint')}</Caption>
      {announcement && (
        <Button
          variant="destructiveTertiary"
          size="medium"
          icon="delete-outline"
          label={t('announcements.delete')}
          onPress={() => deleteAnnouncement(announcement)}
        />
      )}
    </WorkspaceScreen>
  );
}

/** Edits the announcement that `announcementId` names, or adds one to the class `classId`. */
export function AnnouncementEditorScreen({
  route,
}: StaticScreenProps<
  { classId?: string; announcementId?: string } | undefined
>): ReactElement {
  const { t } = useTranslation();
  const { classId, announcementId } = route.params ?? {};
  const announcement = useRecord('announcements', announcementId);
  const schoolClass = useRecord('classes', announcement?.classId ?? classId);
  if (!schoolClass || (announcementId && !announcement))
    return <MissingRecordScreen title={t('announcements.edit')} />;
  return (
    <AnnouncementEditor
      key={announcementId}
      announcement={announcement}
      schoolClass={schoolClass}
    />
  );
}
