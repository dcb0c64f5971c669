import type { ComponentType } from 'react';
import type { GradebookEditor } from '../useGradebookEditor';

export interface CellInputProps {
  editor: GradebookEditor;
}

/** A phone edits in `MarkEditor` instead: an input that moved between cells would close and reopen its keyboard. */
export const CellInput: ComponentType<CellInputProps> | undefined = undefined;
