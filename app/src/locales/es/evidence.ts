import type { evidence as english } from '../en/evidence';

export const evidence: typeof english = {
  capture: 'Capturar',
  kinds: {
    photo: 'Foto',
    video: 'Vídeo',
    audio: 'Audio',
    text: 'Texto',
  },
  uploading: 'Subiendo',
  uploadingPercent: 'Subiendo {{percent}}',
  uploadFailed: 'Error al subir',
  inbox: 'Bandeja',
  inboxEmptyTitle: 'Nada por asignar',
  inboxEmptyMessage: 'Aquí esperan las capturas que guardas para más tarde.',
};
