import type { appLock as english } from '../en/appLock';

export const appLock: typeof english = {
  switchLabel: 'Bloqueo de la aplicación',
  switchDescription: 'Bloquea Noticebook tras un minuto fuera',
  title: 'Noticebook está bloqueado',
  message: 'Usa tu cara, tu huella o tu código para seguir.',
  unlock: 'Desbloquear',
  unlockPrompt: 'Desbloquear Noticebook',
  enablePrompt: 'Activar el bloqueo de la aplicación',
  disablePrompt: 'Desactivar el bloqueo de la aplicación',
  failed:
    'El teléfono no pudo confirmar que eres tú. Vuelve a intentarlo en un momento.',
  noPasscode:
    'El bloqueo necesita un código en este teléfono. Crea uno en los ajustes del teléfono.',
};
