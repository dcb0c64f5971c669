import { useState, type ReactElement } from 'react';
import { CardGrid, Row, Section } from '@/components/layouts';
import {
  ActionMenu,
  Button,
  Dialog,
  EmptyState,
  LoadingState,
  Notice,
  StatusStrip,
  TextField,
  useConfirm,
  useToast,
} from '@/components/ui';
import { ProgressStrip } from '@/components/ui/feedback/ProgressStrip';

export function FeedbackPage(): ReactElement {
  const confirm = useConfirm();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = () => setIsDialogOpen(true);
  const closeDialog = () => setIsDialogOpen(false);
  const onPress = () => showToast({ message: 'Filed to 2 students' });
  const retryAction = { label: 'Retry', onPress };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It is filed to 2 students. Both filings will be removed.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) showToast({ message: 'Photo deleted' });
  }

  return (
    <>
      <Section title="Dialogs and toasts">
        <Row wrap>
          <Button
            label="Toast"
            variant="secondary"
            size="medium"
            onPress={onPress}
          />
          <Button
            label="Error toast"
            variant="secondary"
            size="medium"
            onPress={() =>
              showToast({
                message: 'The upload failed',
                tone: 'error',
                action: retryAction,
              })
            }
          />
          <Button
            label="Dialog"
            variant="secondary"
            size="medium"
            onPress={openDialog}
          />
          <Button
            label="Confirm"
            variant="secondary"
            size="medium"
            onPress={confirmDeletion}
          />
          <ActionMenu
            actions={[
              { label: 'Rename', icon: 'edit', onPress: openDialog },
              {
                label: 'Move up',
                icon: 'arrow-upward',
                disabled: true,
                onPress,
              },
              {
                label: 'Delete',
                icon: 'delete-outline',
                destructive: true,
                onPress: confirmDeletion,
              },
            ]}
          />
        </Row>
        <Dialog
          visible={isDialogOpen}
          title="Rename module"
          onClose={closeDialog}
          footer={<Button label="Save" onPress={closeDialog} />}>
          <TextField label="Title" defaultValue="Plants" autoFocus />
        </Dialog>
      </Section>
      <Section title="Strips and notices">
        <StatusStrip message="Offline. Your work is saved on this device." />
        <StatusStrip
          tone="error"
          message="1 change was not accepted"
          action={{ label: 'Review', onPress }}
        />
        <ProgressStrip
          message="Sending your work…"
          ratio={0.24}
          count="120 of 500"
        />
        <Notice message="This video is recording without sound." />
        <Notice tone="success" message="Everything is up to date." />
        <Notice tone="warning" message="Storage is nearly full." />
        <Notice
          tone="error"
          title="Not saved"
          message="Mei is not in Year 3 Science."
          actions={[retryAction, { label: 'Discard', onPress }]}
        />
      </Section>
      <Section title="Empty and loading">
        <CardGrid>
          <EmptyState
            icon="school"
            title="No classes yet"
            message="Create a class and add its students to start filing evidence."
            action={{ label: 'Create class', icon: 'add', onPress }}
          />
          <LoadingState />
          <EmptyState
            tone="warning"
            icon="cloud-off"
            title="Waiting for a connection"
            message="Your records will download when you are back online."
            secondaryAction={retryAction}
          />
        </CardGrid>
      </Section>
    </>
  );
}
