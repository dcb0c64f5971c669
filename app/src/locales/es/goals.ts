import type { goals as english } from '../en/goals';

export const goals: typeof english = {
  screenTitle: 'Objetivo',
  count_one: '{{count, number}} objetivo',
  count_other: '{{count, number}} objetivos',
  statuses: {
    active: 'Activo',
    met: 'Logrado',
    closed: 'Cerrado',
  },
  statusLabel: 'Estado: {{status}}',
  emptyTitle: 'Aún no hay objetivos',
  emptyMessage:
    'Fija un objetivo y asígnale evidencias como intentos para seguir el progreso.',
  noStudentsMessage:
    'Añade estudiantes a la clase para fijar aquí sus objetivos.',
  add: 'Añadir objetivo',
  addFor: 'Añadir un objetivo para {{name}}',
  added: 'Objetivo añadido',
  edit: 'Editar objetivo',
  saved: 'Objetivo guardado',
  student: 'Estudiante',
  chooseStudent: 'Elige un estudiante',
  studentRequired: 'Elige para quién es este objetivo',
  title: 'Título',
  titlePlaceholder: 'Cuenta hasta 20 sin ayuda',
  description: 'Descripción',
  descriptionHint: '¿Qué cuenta como intento logrado?',
  targetTrials: 'Intentos necesarios',
  targetTrialsHint:
    'Intentos logrados para alcanzarlo: de 1 a {{limit, number}}',
  createdAt: 'Fijado el {{date}}',
  trialCount_one: '{{count, number}} intento',
  trialCount_other: '{{count, number}} intentos',
  noTrialsTitle: 'Aún no hay intentos',
  noTrialsMessage:
    'Toca Registrar intentos y marca cada uno como Logrado o No logrado.',
  copy: 'Copiar a otros estudiantes',
  copyConfirm: 'Copiar objetivo',
  copySkipped_one: '{{names}} ya tiene este objetivo.',
  copySkipped_other: '{{names}} ya tienen este objetivo.',
  copied_one: 'Objetivo copiado a {{count, number}} estudiante',
  copied_other: 'Objetivo copiado a {{count, number}} estudiantes',
  close: 'Cerrar objetivo',
  closed: 'Objetivo cerrado',
  closedNotice: 'Este objetivo está cerrado. Reábrelo para añadir intentos.',
  reopen: 'Reabrir objetivo',
  reopened: 'Objetivo reabierto',
  delete: 'Eliminar objetivo',
  deleteTitle: '¿Eliminar «{{title}}»?',
  deleteUnusedMessage: 'No tiene intentos. No se puede deshacer.',
  deleteMessage_one:
    'Se perderá {{count, number}} intento. Su evidencia seguirá con el estudiante. No se puede deshacer.',
  deleteMessage_other:
    'Se perderán {{count, number}} intentos. Sus evidencias seguirán con el estudiante. No se puede deshacer.',
  deleted: 'Objetivo eliminado',
};
