import type { consent as english } from '../en/consent';

export const consent: typeof english = {
  privacy: 'Privacidad',
  noPhotos: 'Sin fotos ni vídeos',
  restrictedName: '{{name}} · Sin fotos ni vídeos',
  allowedKinds: 'Solo se le pueden asignar observaciones y audios.',
  alreadyFiled_one: 'Ya tiene {{count, number}} foto o vídeo',
  alreadyFiled_other: 'Ya tiene {{count, number}} fotos o vídeos',
  review_one: 'Revisar',
  review_other: 'Revisar',
  mediaTitle: 'Fotos y vídeos',
  mediaHint:
    'Lo que aparece aquí se conserva hasta que lo elimines, y nunca se incluye en el informe ni en la exportación de otro estudiante.',
  shared_one: 'Con {{count, number}} más',
  shared_other: 'Con {{count, number}} más',
  emptyTitle: 'Nada que revisar',
  emptyMessage: '{{name}} no tiene fotos ni vídeos asignados.',
};
