import type { ClassModule } from '../models/module';

/** By position, then by id, so that equal positions sort alike on every device. */
export function compareModules(
  first: ClassModule,
  second: ClassModule,
): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}
