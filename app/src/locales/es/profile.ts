import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Estudiante',
  tabs: {
    evidence: 'Evidencias',
  },
  noEvidenceTitle: 'Aún no hay evidencias',
  noEvidenceMessage: 'Toca Capturar para registrar lo que observas.',
};
