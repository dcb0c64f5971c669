import type { announcements as english } from '../en/announcements';

export const announcements: typeof english = {
  count_one: '{{count, number}} aviso',
  count_other: '{{count, number}} avisos',
  order: 'Recientes primero',
  add: 'Nuevo aviso',
  edit: 'Editar aviso',
  emptyTitle: 'Aún no hay avisos',
  emptyMessage:
    'Escribe novedades para esta clase y compártelas o cópialas donde las lean las familias.',
  title: 'Título',
  titlePlaceholder: 'Por ejemplo, Excursión el viernes',
  body: 'Mensaje',
  timing: 'Cuándo publicar',
  timings: {
    published: 'Ahora',
    scheduled: 'Más tarde',
    draft: 'Dejar en borrador',
  },
  audienceHint:
    'Las familias no usan Noticebook. Para que les llegue, comparte o copia el aviso.',
  publishAt: 'Fecha y hora',
  pastTimeHint: 'Esa hora ya ha pasado, así que se publicará de inmediato.',
  publishedNotice: 'Publicado el {{time}}. Editarlo no cambia eso.',
  submit: {
    published: 'Publicar ahora',
    scheduled: 'Programar',
    draft: 'Guardar borrador',
  },
  statuses: {
    published: 'Publicado',
    scheduled: 'Programado',
    draft: 'Borrador',
  },
  outcomes: {
    published: 'Aviso publicado',
    scheduled: 'Aviso programado',
    draft: 'Borrador guardado',
  },
  outcomeInClasses: '{{outcome}} en {{count, number}} clases',
  saved: 'Aviso guardado',
  actions: 'Acciones de {{title}}',
  share: 'Compartir',
  shareNamed: 'Compartir {{title}}',
  delete: 'Eliminar aviso',
  deleteTitle: '¿Eliminar «{{title}}»?',
  deleteMessage:
    'No se puede deshacer. Las copias que hayas compartido seguirán donde están.',
  deleted: 'Aviso eliminado',
};
