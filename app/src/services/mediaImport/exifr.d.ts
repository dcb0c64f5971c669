// exifr publishes types only for its full bundle.
declare module 'exifr/dist/lite.esm.js' {
  export { parse } from 'exifr';
}
