import type { account as english } from '../en/account';

export const account: typeof english = {
  offlineMessage:
    'Esto se guarda en el servidor de tu centro. Se cargará cuando vuelvas a tener conexión.',
  loadFailedTitle: 'No se ha podido cargar',
  needsConnection: 'Los cambios en tu cuenta necesitan conexión.',
  name: {
    title: 'Tu nombre',
    label: 'Nombre',
    edit: 'Editar tu nombre',
    saved: 'Nombre guardado',
  },
  password: {
    title: 'Tu contraseña',
    set: 'Elegir contraseña',
    change: 'Cambiar la contraseña',
    explanation:
      'Una contraseña nueva cierra la sesión en tus otros dispositivos. Lo que no se ha enviado desde ellos se conserva.',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    hint: 'Al menos {{limit, number}} caracteres. Unas cuantas palabras sin relación funcionan bien.',
    requestCode: {
      currentPassword: '¿La olvidaste? Recibe un código',
      code: 'Recibir un código por correo',
    },
    codeSent: 'Hay un código en camino a {{email}}',
    saved: 'Contraseña guardada',
  },
  devices: {
    title: 'Tus dispositivos',
    explanation:
      'Cierra la sesión de un dispositivo que hayas perdido o que ya no uses. Si no reconoces alguno, cambia también la contraseña.',
    current: 'Este dispositivo',
    unknown: 'Dispositivo desconocido',
    browserOnSystem: '{{browser}} en {{system}}',
    lastUsed: 'Último uso: {{time}}',
    revoke: 'Cerrar sesión',
    revokeLabel: 'Cerrar sesión en {{name}}',
    revokeTitle: '¿Cerrar sesión en {{name}}?',
    revokeMessage:
      'Cuando vuelva a conectarse, se cerrará su sesión y se quitarán de él tus clases y evidencias. Lo que no se ha enviado se queda allí hasta que vuelvas a iniciar sesión en él.',
    revokeConfirm: 'Cerrar esa sesión',
    revoked: 'Sesión cerrada en {{name}}',
  },
};
