import { fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { FormMatrixGrid, MatrixGrid } from '@/components/matrix';
import { getTileColumnCount } from '@/components/matrix/gridLayout';
import { setWindowSize } from '../../support/app/doubles/window';
import { MATRIX_FIELDS, RATINGS_WORTH_5 } from '../../support/memoryWorkspace';
import { renderWithProviders } from '../components/renderWithProviders';
import { findLevel } from '../filing/steps';

const DESCRIBED_MATRIX = {
  ...MATRIX_FIELDS,
  criteria: [
    { id: 'method', label: 'Method', descriptors: { low: 'Needs a plan' } },
  ],
};

function GridForm({ matrix = MATRIX_FIELDS, ratings = {} }) {
  const { control } = useForm({ defaultValues: { ratings } });
  return <FormMatrixGrid control={control} name="ratings" matrix={matrix} />;
}

async function pressLevel(criterion, level) {
  await fireEventAsync.press(await findLevel(criterion, level));
}

test('the total shows once every criterion is rated', async () => {
  await renderWithProviders(<GridForm />);
  await pressLevel('Method', 'Extending, 3 points');
  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  await pressLevel('Result', 'Secure, 2 points');
  expect(screen.getByText('Total 5 / 6')).toBeOnTheScreen();
});

test('only changes of the total are announced', async () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  announce.mockClear();
  await renderWithProviders(<GridForm ratings={RATINGS_WORTH_5} />);
  await pressLevel('Result', 'Extending');
  expect(announce.mock.calls).toEqual([['Total 6 / 6', { queue: true }]]);
});

test('a level names its criterion to a screen reader', async () => {
  await renderWithProviders(<GridForm />);
  expect(await findLevel('Result', 'Secure')).toHaveAccessibilityValue({
    text: 'Result',
  });
});

test('pressing the selected level clears it', async () => {
  await renderWithProviders(<GridForm ratings={RATINGS_WORTH_5} />);
  await pressLevel('Method', 'Extending');
  expect(await findLevel('Method', 'Extending')).not.toBeChecked();
});

test('a criterion with the id "target" is not mistaken for an event', async () => {
  const criteria = [{ id: 'target', label: 'Aim' }];
  await renderWithProviders(
    <GridForm matrix={{ ...MATRIX_FIELDS, criteria }} />,
  );
  await pressLevel('Aim', 'Secure');
  expect(screen.getByText('Total 2 / 3')).toBeOnTheScreen();
});

test('a rating of a removed criterion is dropped at the next press', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <MatrixGrid
      matrix={MATRIX_FIELDS}
      ratings={{ removed: 'low' }}
      onChange={onChange}
    />,
  );
  await pressLevel('Method', 'Secure');
  expect(onChange).toHaveBeenCalledWith({ method: 'middle' });
});

test('a grid without onChange is disabled', async () => {
  await renderWithProviders(
    <MatrixGrid matrix={MATRIX_FIELDS} ratings={RATINGS_WORTH_5} />,
  );
  expect(await findLevel('Method', 'Secure')).toBeDisabled();
});

test('a phone shows descriptors on request', async () => {
  await renderWithProviders(<GridForm matrix={DESCRIBED_MATRIX} />);
  expect(screen.queryByText('Needs a plan')).not.toBeOnTheScreen();
  await fireEventAsync.press(screen.getByText('Show descriptors'));
  expect(screen.getByText('Needs a plan')).toBeOnTheScreen();
});

test('a wide window shows descriptors in a table', async () => {
  setWindowSize({ width: 1280, height: 800 });
  await renderWithProviders(<GridForm matrix={DESCRIBED_MATRIX} />);
  expect(screen.getByText('Needs a plan')).toBeOnTheScreen();
});

test.each([
  [['A', 'B', 'C', 'D', 'E', 'F'], 6],
  [['Emerging', 'Developing', 'Secure', 'Extending'], 4],
  [['None', 'Emerging', 'Developing', 'Secure', 'Extending', 'Expert'], 3],
  [['Not yet', 'Meets every expectation for the year without any support'], 1],
])(
  'on a 360-wide phone, the levels %j take %d per line',
  (labels, expectedCount) => {
    const levels = labels.map(label => ({ label }));
    expect(getTileColumnCount({ levels }, 302)).toBe(expectedCount);
  },
);
