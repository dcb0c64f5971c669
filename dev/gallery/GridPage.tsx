import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { DataGrid, GridCell, type GridPosition } from '@/components/grid';
import { Screen, type ScreenProps } from '@/components/layouts';
import { Caption } from '@/components/texts';

const METRICS = {
  rows: { headerLength: 48, cellLength: 48 },
  columns: { headerLength: 130, cellLength: 100 },
};

const CellContent = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

function getCellText({ rowIndex, columnIndex }: GridPosition): string {
  if (rowIndex === 0) return columnIndex === 0 ? 'Name' : `Task ${columnIndex}`;
  return columnIndex === 0
    ? `Student ${rowIndex}`
    : String((rowIndex * columnIndex * 7) % 11);
}

export function GridPage(screenProps: ScreenProps): ReactElement {
  const [position, setPosition] = useState({ rowIndex: 1, columnIndex: 1 });
  return (
    <Screen {...screenProps} scroll={false}>
      <DataGrid
        label="Scores"
        metrics={METRICS}
        rowCount={31}
        columnCount={41}
        activePosition={position}
        isEditing={false}
        renderCell={placement => (
          <GridCell {...placement} label={getCellText(placement)}>
            <CellContent>
              <Caption tone="heading">{getCellText(placement)}</Caption>
            </CellContent>
          </GridCell>
        )}
        onMove={setPosition}
        onPress={setPosition}
        onKey={() => false}
      />
    </Screen>
  );
}
