import type { recentlyDeleted as english } from '../en/recentlyDeleted';

export const recentlyDeleted: typeof english = {
  title: 'Papelera',
  summary: 'Restaura evidencias y asignaciones durante 30 días',
  explanation:
    'Las evidencias y asignaciones que eliminas se guardan aquí 30 días. Después se eliminan para siempre.',
  emptyTitle: 'Nada que restaurar',
  count_one: '{{count, number}} elemento',
  count_other: '{{count, number}} elementos',
  filedEvidence: '{{kind}} de {{names}}',
  unfiledEvidence: '{{kind}} de tu Bandeja',
  filings_one: 'Asignación de {{names}}',
  filings_other: '{{count, number}} asignaciones de {{names}}',
  trials_one: 'Intento de {{names}}',
  trials_other: '{{count, number}} intentos de {{names}}',
  daysLeft_one: 'Último día',
  daysLeft_other: 'Quedan {{count, number}} días',
  restore: 'Restaurar',
  restored: 'Se ha restaurado',
  restoredToInbox: 'Se ha restaurado en tu Bandeja',
  restoredInPart:
    'Se ha restaurado sin una actividad o un objetivo que ya no corresponde',
  purge: 'Eliminar ya',
  purgeAll: 'Eliminar todo',
  purgeTitle_one: '¿Eliminarlo ya?',
  purgeTitle_other: '¿Eliminar ya los {{count, number}} elementos?',
  purgeMessage_one:
    'Se borra del servidor de tu centro y de tus dispositivos. No se puede deshacer.',
  purgeMessage_other:
    'Se borran del servidor de tu centro y de tus dispositivos. No se puede deshacer.',
  purgeConfirm: 'Eliminar para siempre',
  purged: 'Se ha eliminado para siempre',
  changes: {
    restore: 'Restauraste {{subject}}',
    purge: 'Eliminaste {{subject}} para siempre',
    filings_one: 'una asignación',
    filings_other: '{{count, number}} asignaciones',
    repeatErasure:
      'Borraste del servidor restaurado los datos de un estudiante eliminado',
  },
};
