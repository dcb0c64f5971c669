export { DescriptorVisibilityProvider } from './DescriptorVisibility';
export { FormMatrixGrid } from './FormMatrixGrid';
export { MatrixGrid } from './MatrixGrid';
