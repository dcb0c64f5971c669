export { FormMatrixGrid } from './FormMatrixGrid';
export { MatrixGrid } from './MatrixGrid';
