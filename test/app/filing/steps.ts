import { screen, waitFor, within } from '@testing-library/react-native';
import { pressRole } from '../../support/app/steps';
import { listFilings } from '../../support/filingRecords';

export async function selectResult(studentName, result) {
  await pressRole(
    'radio',
    result,
    within(await screen.findByLabelText(`Result for ${studentName}`)),
  );
}

export async function findLevel(criterion, level) {
  return within(await screen.findByLabelText(criterion)).getByRole('radio', {
    name: new RegExp(`^${level}`),
  });
}

/** Waits until the server holds exactly these filings, in any order. */
export function expectFilings(api, expectedFilings) {
  return waitFor(async () => {
    const filings = await listFilings(api);
    expect(filings).toEqual(
      expect.arrayContaining(
        expectedFilings.map(fields => expect.objectContaining(fields)),
      ),
    );
    expect(filings).toHaveLength(expectedFilings.length);
  });
}
