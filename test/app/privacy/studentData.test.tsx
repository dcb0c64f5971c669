import { screen } from '@testing-library/react-native';
import { setOnline } from '../../support/app/renderApp';
import {
  confirmDialog,
  expectLabel,
  expectRecord,
  expectText,
  openDestination,
  pressLabel,
  pressText,
  runMenuAction,
} from '../../support/app/steps';
import { createFiledNote, createSitting } from '../../support/filingRecords';
import { expectFilings } from '../filing/steps';
import { openProfile, renderSchool } from '../students/steps';

const restrictAda = ({ api, ada }) =>
  api.patch(`/students/${ada.id}`, { noPhotos: true });

describe('no photos or video', () => {
  test('setting it lists the photos and videos that are already filed', async () => {
    const { api, ada } = await renderSchool(async ({ api, ada }) => {
      const { id } = await api.create('/evidence', {
        kind: 'photo',
        text: 'On the swings',
      });
      await api.create('/filings', { evidenceId: id, studentId: ada.id });
      await createFiledNote(api, 'Read aloud', [ada]);
    });
    await openProfile('Ada Okafor');
    await pressLabel('Edit student');
    await pressLabel('No photos or video');
    await pressLabel('Save');

    await expectText('Photos and videos');
    await expectText('On the swings');
    expect(screen.queryByText('Read aloud')).toBeNull();
    await expectRecord(api, `/students/${ada.id}`, { noPhotos: true });
  });

  test('capturing for the student opens Text, without the camera modes', async () => {
    await renderSchool(restrictAda);
    await openProfile('Ada Okafor');
    await expectText('No photos or video');
    await pressLabel('Capture for Ada Okafor');

    await expectLabel('Note');
    expect(screen.getByLabelText('Photo')).toBeDisabled();
    expect(screen.getByLabelText('Audio')).toBeEnabled();
  });

  test('filing a photo to the student is blocked with their name', async () => {
    const { api } = await renderSchool(async records => {
      await restrictAda(records);
      await records.api.create('/evidence', {
        kind: 'photo',
        text: 'On the swings',
      });
    });
    await openDestination('Inbox');
    await pressText('On the swings');
    await pressLabel('Ada Okafor · No photos or video');
    await pressLabel('Ben Hill');
    await pressLabel('Save');

    await expectText('No photos or video can be filed to Ada Okafor.');
    await expectFilings(api, []);
  });
});

describe('Recently deleted', () => {
  async function openRecentlyDeleted() {
    await openDestination('Settings');
    await pressText('Recently deleted');
  }

  test('restores a capture that was deleted offline', async () => {
    await renderSchool(({ api }) =>
      api.create('/evidence', { kind: 'text', text: 'Read aloud' }),
    );
    await openDestination('Inbox');
    await setOnline(false);
    await pressLabel(/^Delete Text/);
    await confirmDialog(
      /restore it from Recently deleted for 30 days/,
      'Delete',
    );
    await openRecentlyDeleted();
    await expectText('30 days left');
    await pressLabel('Restore: Text from your Inbox');

    await expectText('Restored to your Inbox');
    await expectText('Nothing to restore');
  });

  test("restores a sitting's trials as one item, with the goal's progress", async () => {
    const { api, countingGoal } = await renderSchool(
      async ({ api, countingGoal }) =>
        api.delete(
          `/evidence/${await createSitting(api, countingGoal, [true, false, true])}`,
        ),
    );
    await openRecentlyDeleted();
    await pressLabel('Restore: 3 trials for Ada Okafor');

    await expectRecord(api, `/goals/${countingGoal.id}`, { status: 'met' });
  });

  test('says when part of a filing no longer applies', async () => {
    await renderSchool(async ({ api, ada, beanDiary }) => {
      const { filings } = await createFiledNote(api, 'Day one', [ada], {
        purpose: 'submission',
        activityId: beanDiary.id,
      });
      await api.delete(`/filings/${filings[0].id}`);
      await api.delete(`/activities/${beanDiary.id}`);
    });
    await openRecentlyDeleted();
    await pressLabel('Restore: Filing for Ada Okafor');

    await expectText(/^Restored without/);
  });

  test('Delete now purges after a confirmation', async () => {
    const { api } = await renderSchool(async ({ api, ada }) => {
      const { evidence } = await createFiledNote(api, 'Read aloud', [ada]);
      await api.delete(`/evidence/${evidence.id}`);
    });
    await openRecentlyDeleted();
    await pressLabel('Delete now: Text filed to Ada Okafor');
    await pressLabel('Delete for good');

    await expectRecord(api, '/deleted-evidence', { items: [] });
  });

  test('Undo of a filing does not fill it', async () => {
    const { api, ada } = await renderSchool(({ api }) =>
      api.create('/evidence', { kind: 'text', text: 'Read aloud' }),
    );
    await openDestination('Inbox');
    await pressText('Read aloud');
    await pressLabel('Ada Okafor');
    await pressLabel('Save');
    await expectFilings(api, [{ studentId: ada.id }]);
    await pressLabel('Undo');
    await expectFilings(api, []);

    await expectRecord(api, '/deleted-filings', { items: [] });
  });
});

test('deleting a student offers the evidence whose filing was deleted', async () => {
  const { api } = await renderSchool(async ({ api, ada }) => {
    const { filings } = await createFiledNote(api, 'Read aloud', [ada]);
    await api.delete(`/filings/${filings[0].id}`);
  });
  await openProfile('Ada Okafor');
  await runMenuAction('Delete student');
  await expectLabel('In Recently deleted: 1');
  await pressLabel('Delete this evidence: Read aloud');
  await screen.findByRole('button', {
    name: 'Delete student',
    busy: false,
    disabled: false,
  });
  await pressLabel('Delete student');
  await confirmDialog(/erased at once/, 'Delete');

  await expectRecord(api, '/evidence', { items: [] });
});
