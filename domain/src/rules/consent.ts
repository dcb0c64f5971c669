import type { EvidenceKind } from '../models/evidence';
import type { Student } from '../models/student';

export function isVisualKind(kind: EvidenceKind): boolean {
  return kind === 'photo' || kind === 'video';
}

export function isKindAllowed(
  { noPhotos }: Pick<Student, 'noPhotos'>,
  kind: EvidenceKind,
): boolean {
  return !noPhotos || !isVisualKind(kind);
}
