import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { DataGrid, GridCell } from '@/components/grid';
import { lightTheme } from '@/themes/tokens/light';

const METRICS = {
  rows: { headerLength: 80, cellLength: 50 },
  columns: { headerLength: 130, cellLength: 100 },
};

const onCellRender = jest.fn();
const Cell = memo(function Cell(placement) {
  const label = `${placement.rowIndex}:${placement.columnIndex}`;
  onCellRender(label);
  return <GridCell {...placement} label={label} />;
});

function Grid({
  rowIndex = 1,
  isEditing = false,
  renderCell = placement => <Cell {...placement} />,
}) {
  return (
    <ThemeProvider theme={lightTheme}>
      <DataGrid
        label="Grid"
        metrics={METRICS}
        rowCount={41}
        columnCount={201}
        activePosition={{ rowIndex, columnIndex: 1 }}
        isEditing={isEditing}
        renderCell={renderCell}
        onPress={() => {}}
      />
    </ThemeProvider>
  );
}

async function scrollGrid(x, y) {
  const event = { nativeEvent: { contentOffset: { x, y } } };
  await fireEventAsync.scroll(screen.getByLabelText('0:0'), event);
  await fireEventAsync.scroll(screen.getByLabelText('1:1'), event);
}

test('mounts only the cells near the viewport, their headers and the active cell', async () => {
  render(<Grid />);
  await scrollGrid(15_000, 1200);

  for (const label of ['30:152', '0:152', '30:0', '1:1'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/:/).length).toBeLessThan(300);
});

test('scrolling by one row calls renderCell for one row', async () => {
  const renderCell = jest.fn(placement => <Cell {...placement} />);
  render(<Grid renderCell={renderCell} />);
  renderCell.mockClear();
  await scrollGrid(0, METRICS.rows.cellLength);

  const rowIndexes = renderCell.mock.calls.map(([{ rowIndex }]) => rowIndex);
  expect(new Set(rowIndexes).size).toBe(1);
});

test('moving the active cell renders two cells', () => {
  render(<Grid />);
  onCellRender.mockClear();
  screen.rerender(<Grid rowIndex={2} />);

  expect(onCellRender.mock.calls.flat()).toEqual(['1:1', '2:1']);
});

test('the edited cell scrolls into view when the keyboard shrinks the grid', async () => {
  render(<Grid rowIndex={10} isEditing />);
  await fireEventAsync(screen.getByLabelText('Grid'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 280 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 300,
    animated: false,
  });
});
