import { randomUUID } from 'node:crypto';
import { File, Paths } from './fileSystem';

/** Writes `html` itself where the PDF would be, so that a test can read what was printed. */
export async function printToFileAsync({ html }) {
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}
