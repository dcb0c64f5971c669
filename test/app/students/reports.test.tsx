import { REPORT_PALETTE } from '@noticebook/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { lightTheme } from '@/themes';
import { ASSET_CONTENT } from '../../support/app/doubles/asset';
import { File, fileSystemState } from '../../support/app/doubles/fileSystem';
import { sharingState } from '../../support/app/doubles/sharing';
import { pickDate } from '../../support/app/pickDate';
import { setOnline } from '../../support/app/renderApp';
import { takeSharedFile } from '../../support/app/sharedFiles';
import {
  expectText,
  fillField,
  openDestination,
  pressLabel,
  pressText,
  runMenuAction,
} from '../../support/app/steps';
import { createSitting } from '../../support/filingRecords';
import { describeImage, MEGABYTE } from '../../support/mediaSamples';
import { seedReportRecords } from '../../support/reportRecords';
import { joinZipText, readZip } from '../../support/zipFiles';
import { openProfile, renderSchool } from './steps';

jest.mock('expo-asset', () => require('../../support/app/doubles/asset'));

const SENSITIVE_TEXTS = /Built a bridge|Argued with Ben|Tires after lunch/;

async function openFromProfile(actionLabel, seed = seedReportRecords) {
  await renderSchool(seed);
  await openProfile('Ada Okafor');
  await runMenuAction(actionLabel);
  await screen.findByText('Privacy');
}

async function toggleCheckbox(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function shareReportHtml() {
  await pressLabel('Share PDF');
  return String((await takeSharedFile()).bytes);
}

function listTransferFiles() {
  return [...fileSystemState.files.keys()].filter(uri =>
    uri.includes('/transfers/'),
  );
}

describe('a report', () => {
  test("has the app's colours", () => {
    expect(lightTheme).toMatchObject(REPORT_PALETTE);
  });

  test('is made offline, with fonts, goals and marks but no evidence', async () => {
    await openFromProfile('Create report', async records => {
      await seedReportRecords(records);
      await createSitting(records.api, records.countingGoal, [false], {
        capturedAt: subDays(new Date(), 2).toISOString(),
      });
    });
    await setOnline(false);
    await pressLabel('Share PDF');

    const { name, bytes } = await takeSharedFile();
    expect(name).toMatch(/Ada Okafor report\.pdf$/);
    for (const text of [
      btoa(ASSET_CONTENT),
      'Count to twenty',
      '<circle',
      '5 / 6',
      'Extending',
      'Careful measuring',
    ])
      expect(String(bytes)).toContain(text);
    expect(String(bytes)).not.toContain('A tall tower');
  });

  describe('with a summary', () => {
    async function writeSummary() {
      await openFromProfile('Create report');
      await pressText('Write a summary');
      await fillField('Summary', 'Counts <b>daily</b>');
      await pressLabel('Done');
    }

    test('prints it as text', async () => {
      await writeSummary();
      expect(await shareReportHtml()).toContain('Counts &lt;b&gt;daily');
    });

    test('asks before leaving', async () => {
      await writeSummary();
      await pressLabel('Back');
      await expectText('Discard your changes?');
    });
  });

  test('withholds sensitive content when all evidence is selected', async () => {
    await openFromProfile('Create report');
    await pressText('Select all');

    const html = await shareReportHtml();
    expect(html).toContain('A tall tower');
    expect(html).not.toMatch(SENSITIVE_TEXTS);
  });

  test('drops selected evidence when its privacy option is cleared', async () => {
    await openFromProfile('Create report');
    await toggleCheckbox(/Evidence shared/);
    await toggleCheckbox(/Built a bridge/);
    expect(await shareReportHtml()).toContain('Built a bridge');

    await toggleCheckbox(/Evidence shared/);
    expect(await shareReportHtml()).not.toContain('Built a bridge');
  });

  test('embeds a photo upright, reduced and without metadata', async () => {
    await openFromProfile('Create report');
    await toggleCheckbox(/A tall tower/);

    const [, base64] = (await shareReportHtml()).match(
      /data:image\/jpeg;base64,(.*?)"/,
    );
    expect(await describeImage(Buffer.from(base64, 'base64'))).toMatchObject({
      width: 450,
      height: 900,
      hasExif: false,
    });
  });

  test('marks a picture that is unavailable offline, and prints its caption', async () => {
    await renderSchool(seedReportRecords);
    await setOnline(false);
    await openProfile('Ada Okafor');
    await runMenuAction('Create report');
    await toggleCheckbox(/A tall tower/);

    await expectText('No picture');
    const html = await shareReportHtml();
    expect(html).toContain('A tall tower');
    expect(html).not.toContain('<img');
  });

  test('refuses more than 40 pictures', async () => {
    await openFromProfile('Create report', async ({ api, ada }) => {
      const photos = await Promise.all(
        Array.from({ length: 41 }, () =>
          api.create('/evidence', { kind: 'photo' }),
        ),
      );
      await api.create('/filings', {
        items: photos.map(({ id }) => ({ evidenceId: id, studentId: ada.id })),
      });
    });
    await pressText('Select all');

    await expectText(
      'A report holds up to 40 pictures. Deselect 1 to continue.',
    );
    expect(screen.getByLabelText('Share PDF')).toBeDisabled();
  });

  test('covers the whole of its last day, and nothing later', async () => {
    await openFromProfile('Create report');
    await pressText('Choose dates');
    await pickDate('From', new Date('2020-09-01T12:00:00Z'));
    await pickDate('To', new Date('2020-09-01T12:00:00Z'));
    await pressText('Select all');

    const html = await shareReportHtml();
    expect(html).toContain('First day');
    expect(html).not.toMatch(/A tall tower|Bean diary/);
  });

  test('refuses a reversed period', async () => {
    await openFromProfile('Create report');
    await pressText('Choose dates');
    await pickDate('To', new Date('2020-09-01T12:00:00Z'));

    await expectText('The last day cannot be before the first');
    expect(screen.getByLabelText('Share PDF')).toBeDisabled();
  });
});

describe('a ZIP', () => {
  async function openWorkspaceExport() {
    await renderSchool();
    await openDestination('Settings');
    await pressText('Export everything');
  }

  test('of a student follows the privacy options', async () => {
    await openFromProfile('Export everything');
    await toggleCheckbox(/Your private notes/);
    await pressLabel('Download ZIP');

    const { name, bytes } = await takeSharedFile();
    const text = joinZipText(readZip(bytes));
    expect(name).toMatch(/Ada Okafor\.zip$/);
    expect(text).toContain('Tires after lunch');
    expect(text).not.toMatch(/Built a bridge|Argued with Ben/);
  });

  test('of the workspace holds every student', async () => {
    await openWorkspaceExport();
    await pressLabel('Download ZIP');

    const files = readZip((await takeSharedFile()).bytes);
    expect(JSON.parse(files['records/students.json'])).toHaveLength(3);
  });

  test('needs a connection', async () => {
    await openWorkspaceExport();
    await setOnline(false);

    await expectText(/Connect to download it/);
    expect(screen.getByLabelText('Download ZIP')).toBeDisabled();
  });

  test('needs free space', async () => {
    await openWorkspaceExport();
    fileSystemState.capacityBytes = MEGABYTE;
    await pressLabel('Download ZIP');

    await expectText(/Free some space/);
  });

  test('that is truncated is removed and not shared', async () => {
    await openWorkspaceExport();
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementationOnce(async (_url, file) => file.write('PK'));
    await pressLabel('Download ZIP');

    await expectText('The download did not finish');
    expect(sharingState.sharedFiles).toEqual([]);
    expect(listTransferFiles()).toEqual([]);
  });

  test('shows its progress, and leaves no file when cancelled', async () => {
    await openFromProfile('Export everything');
    await waitFor(() =>
      expect([...fileSystemState.files.keys()].join()).toContain(
        '/thumbnails/',
      ),
    );
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementationOnce((_url, _file, { signal, onProgress }) => {
        act(() => onProgress({ bytesWritten: 3000 }));
        return new Promise((_resolve, reject) =>
          signal.addEventListener('abort', reject),
        );
      });
    await pressLabel('Download ZIP');
    await expectText(/^[1-9]\d% downloaded/);
    await pressLabel('Cancel');

    expect(await screen.findByLabelText('Download ZIP')).toBeEnabled();
    await waitFor(() => expect(listTransferFiles()).toEqual([]));
  });
});
