import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  destinations: {
    Dashboard: 'Inicio',
    Inbox: 'Bandeja',
    Review: 'Revisar',
    Matrices: 'Rúbricas',
    Settings: 'Ajustes',
  },
  destinationWithCount_one: '{{label}}, {{count, number}} elemento',
  destinationWithCount_other: '{{label}}, {{count, number}} elementos',
  menu: 'Menú principal',
  openMenu: 'Abrir el menú',
  closeMenu: 'Cerrar el menú',
  language: 'Idioma',
  offline: 'Sin conexión. Se guarda en tu dispositivo.',
  syncStates: {
    pending: 'Pendiente',
    stale: 'Cambiado en otro lugar',
    refused: 'Requiere atención',
  },
  sentCount: '{{sentCount, number}} de {{totalCount, number}}',
  downloadingTitle: 'Preparando este dispositivo',
  downloadingMessage:
    'Tus datos se descargan una vez y después funcionan sin conexión. Ya puedes capturar.',
  notDownloadedTitle: 'Esperando conexión',
  notDownloadedMessage:
    'Tus datos se descargarán cuando vuelvas a tener conexión. Ya puedes capturar.',
  missingTitle: 'Esto ya no está aquí',
  missingMessage: 'Puede que se haya eliminado, aquí o en otro dispositivo.',
  notFound: 'Página no encontrada',
  notFoundTitle: 'No hay nada en esta dirección',
  notFoundMessage:
    'Puede que el enlace esté mal escrito o incompleto. Tu trabajo está a salvo.',
  goToDashboard: 'Ir a Inicio',
  goBack: 'Volver',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que has introducido aquí no se ha guardado.',
  keepEditing: 'Seguir editando',
  otherTabTitle: 'Noticebook está abierto en otra pestaña',
  otherTabMessage:
    'Funciona en una sola pestaña a la vez para que no se pierda nada de lo que guardes.',
  useHere: 'Usar aquí',
  updateReadyTitle: 'Hay una nueva versión de Noticebook',
  updateReadyMessage:
    'Se actualiza en un momento y conserva tu trabajo sin enviar.',
  update: 'Actualizar',
  updateRequiredTitle: 'Hay que actualizar Noticebook',
  updateRequiredMessage:
    'El trabajo de este dispositivo se guardó con una versión más reciente de Noticebook. No se ha eliminado nada. Conéctate a internet y actualiza la aplicación. Si el mensaje sigue, avisa a tu centro.',
  startFailedTitle: 'No se ha podido abrir Noticebook',
  startFailedMessage:
    'No se han podido leer los datos de este dispositivo. No se ha eliminado nada.',
};
