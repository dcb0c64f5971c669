import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  account: 'Cuenta',
  sync: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  statuses: {
    synced: 'Todo está enviado',
    sending: 'Enviando tu trabajo…',
    downloading: 'Descargando tus datos…',
    offline: 'Sin conexión con el servidor del centro',
    attention: 'Hay trabajo que no se ha podido enviar',
  },
  unsentCount_one: '{{count, number}} elemento solo está en este dispositivo',
  unsentCount_other:
    '{{count, number}} elementos solo están en este dispositivo',
  lastSynced: 'Última sincronización: {{time}}',
  groups: {
    problems: 'Requiere atención',
    uploads: 'Subidas pendientes',
    changes: 'Cambios sin enviar',
  },
  groupWithCount: '{{title}} · {{count, number}}',
  megabytes: '{{size}} MB',
  uploadWaiting: 'Esperando para subir',
  retryAll: 'Reintentar todo',
  retryUpload: 'Reintentar la subida: {{name}}',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Todo está enviado. Tus clases y evidencias se quitan de este dispositivo y vuelven cuando inicies sesión de nuevo.',
  signOutUnsentTitle_one: '{{count, number}} elemento sin enviar',
  signOutUnsentTitle_other: '{{count, number}} elementos sin enviar',
  signOutUnsentMessage:
    'Lo no enviado se queda en este dispositivo, oculto para otros docentes, y se envía cuando vuelvas a iniciar sesión aquí. Todo lo demás se quita.',
  noteDraft: 'Observación sin terminar',
  noteDraftHint: 'Espera en Capturar hasta que la guardes',
  signOutAnyway: 'Cerrar sesión igualmente',
  staySignedIn: 'Mantener la sesión',
};
