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
  uploadWaiting:
    'Guardado en este dispositivo. Se subirá cuando haya conexión.',
  uploadProgress: 'Progreso de la subida',
  uploadFailed: 'Error al subir',
  uploadFailures: {
    retriesExhausted:
      'La conexión se ha cortado varias veces. El archivo está a salvo en este dispositivo.',
    serverFull:
      'El servidor del centro está lleno. El archivo está a salvo en este dispositivo.',
    tooLarge:
      'El archivo es demasiado grande para el servidor. Se queda en este dispositivo.',
    unsupportedType:
      'El servidor no admite este tipo de archivo. Se queda en este dispositivo.',
    unreadableFile: 'No se ha podido leer el archivo de este dispositivo.',
    refused:
      'El servidor no ha aceptado el archivo. Se queda en este dispositivo.',
  },
  mediaProblems: {
    offline: {
      title: 'No está en este dispositivo',
      message: 'Se abrirá cuando vuelvas a tener conexión.',
    },
    notUploaded: {
      title: 'Sigue en otro dispositivo',
      message: 'Abre Noticebook en el dispositivo que lo capturó para subirlo.',
    },
    unavailable: {
      title: 'No se ha podido abrir',
      message: 'Vuelve a intentarlo o ábrelo en otro dispositivo.',
    },
  },
  openPhoto: 'Abrir la foto a pantalla completa',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  play: 'Reproducir',
  pause: 'Pausar',
  position: 'Posición de reproducción',
  positionValue: '{{position}} de {{duration}}',
  skipBack: 'Retroceder 10 segundos',
  skipForward: 'Avanzar 10 segundos',
  note: 'Observación',
  capturedAt: 'Fecha de captura',
  editDetails: 'Editar observación o fecha',
  detailsTitle: 'Editar detalles',
  detailsShared:
    'Las {{count, number}} asignaciones de esta evidencia comparten la observación y la fecha.',
  detailsSaved: 'Cambios guardados',
  delete: 'Eliminar evidencia',
  deleteItem: 'Eliminar {{kind}}, {{time}}',
  deleteTitle: '¿Eliminar esta evidencia?',
  deleteUnfiledMessage:
    'No está asignada. Puedes restaurarla desde la Papelera durante 30 días.',
  deleteMessage_one:
    'También se elimina {{count, number}} asignación. Puedes restaurarla desde la Papelera durante 30 días.',
  deleteMessage_other:
    'También se eliminan sus {{count, number}} asignaciones. Puedes restaurarla desde la Papelera durante 30 días.',
  deleted: 'Evidencia eliminada',
  inbox: 'Bandeja',
  inboxCount_one: '{{count, number}} captura por asignar',
  inboxCount_other: '{{count, number}} capturas por asignar',
  chooseTitle: 'Elige una captura',
  chooseMessage: 'Asígnala aquí y se abrirá la siguiente.',
  inboxEmptyTitle: 'Nada por asignar',
  inboxEmptyMessage: 'Aquí esperan las capturas que guardas para más tarde.',
  captureCount_one: '{{count, number}} captura',
  captureCount_other: '{{count, number}} capturas',
  selection: {
    start: 'Seleccionar',
    all: 'Seleccionar todo',
    newest: 'Las {{limit, number}} más recientes',
    none: 'Quitar selección',
    hint: 'Toca para seleccionar',
    count_one: '{{count, number}} seleccionada',
    count_other: '{{count, number}} seleccionadas',
    limit: 'Puedes seleccionar hasta {{limit, number}} capturas a la vez.',
    file_zero: 'Asignar',
    file_one: 'Asignar {{count, number}} captura',
    file_other: 'Asignar {{count, number}} capturas',
    delete: 'Eliminar la selección',
    deleteTitle_one: '¿Eliminar esta captura?',
    deleteTitle_other: '¿Eliminar {{count, number}} capturas?',
    deleteMessage_one:
      'No está asignada. Puedes restaurarla desde la Papelera durante 30 días.',
    deleteMessage_other:
      'No están asignadas. Puedes restaurarlas desde la Papelera durante 30 días.',
    deleted_one: 'Captura eliminada',
    deleted_other: '{{count, number}} capturas eliminadas',
  },
  import: {
    action: 'Importar',
    label: 'Importar fotos y vídeos',
    running: 'Importando',
    progress: 'Archivo {{number, number}} de {{total, number}}',
    stop: 'Detener',
    done_one: 'Importado a tu Bandeja',
    done_other: '{{count, number}} archivos importados a tu Bandeja',
    refusedTitle_one: '{{count, number}} archivo sin importar',
    refusedTitle_other: '{{count, number}} archivos sin importar',
    othersImported_one: 'El otro archivo está en tu Bandeja.',
    othersImported_other:
      'Los otros {{count, number}} archivos están en tu Bandeja.',
    unnamedFile: 'Archivo {{number, number}}',
    pickerFailed:
      'Tu galería no pudo entregar uno de estos archivos, así que no se importó ninguno. Prueba con menos a la vez.',
    reasons: {
      tooLong:
        'Este vídeo dura más de {{minutes, number}} minutos. Recórtalo y vuelve a importarlo.',
      tooLarge:
        'Este vídeo ocupa más de {{gigabytes, number}} GB. Recórtalo y vuelve a importarlo.',
      unsupported: 'Solo se pueden importar fotos y vídeos MP4 o MOV.',
      embeddedLocation:
        'Este vídeo puede contener una ubicación que no se puede quitar. Expórtalo antes como MP4 normal.',
      unreadable:
        'El archivo está dañado o este dispositivo no puede abrir su formato.',
      storageFull: 'No queda espacio. Libera un poco y vuelve a importarlo.',
    },
  },
};
