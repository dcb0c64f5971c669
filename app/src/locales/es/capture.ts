import type { capture as english } from '../en/capture';

export const capture: typeof english = {
  forStudent: 'Capturar para {{name}}',
  mode: 'Qué capturar',
  takePhoto: 'Hacer foto',
  startRecording: 'Empezar a grabar',
  stopRecording: 'Detener la grabación',
  pause: 'Pausar la grabación',
  resume: 'Reanudar la grabación',
  flipCamera: 'Cambiar de cámara',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  level: 'Nivel del micrófono',
  limit: 'Hasta {{minutes, number}} minutos',
  recording: 'Grabando',
  paused: 'En pausa',
  saving: 'Guardando…',
  secondsLeft_one: 'Queda {{count, number}} segundo',
  secondsLeft_other: 'Quedan {{count, number}} segundos',
  silentVideo: 'El vídeo se graba sin sonido.',
  noSound: 'Sin sonido',
  preview: 'Vista previa',
  listenBack: 'Escucha la grabación',
  retake: 'Repetir',
  retakeTitle: '¿Eliminar esta grabación?',
  retakeMessage: 'Dura {{duration}}. No podrás recuperarla.',
  retakeConfirm: 'Eliminar y repetir',
  retakeCancel: 'Conservarla',
  saveToInbox: 'Guardar en Bandeja',
  savedToInbox: 'Guardado en la Bandeja',
  openSettings: 'Abrir ajustes',
  stopReasons: {
    limit:
      'La grabación se detuvo en el límite de {{duration}}. Está guardada entera.',
    storageFull:
      'No queda espacio y la grabación se detuvo. Lo grabado ({{duration}}) está guardado.',
    interrupted:
      'La grabación se interrumpió. Lo grabado ({{duration}}) está guardado.',
  },
  failures: {
    storageFull: 'No queda espacio. Libera un poco y vuelve a intentarlo.',
    photoFailed: 'No se pudo hacer la foto. Vuelve a intentarlo.',
    recordingFailed:
      'No se grabó nada. Si una llamada u otra aplicación usa la cámara o el micrófono, ciérrala y vuelve a intentarlo.',
  },
  unsaved: {
    title: 'Aún sin guardar',
    leaveTitle: '¿Salir antes de que se guarde?',
    leaveMessage: 'Esta captura aún no está en tu Bandeja y podría perderse.',
    leave: 'Salir igualmente',
    stay: 'Quedarme',
  },
  note: {
    label: 'Observación',
    placeholder: '¿Qué has observado?',
    required: 'Escribe primero lo que has observado',
    restored: 'Sin terminar · {{time}}',
    draftFailed:
      'No queda espacio. No cierres esta pantalla hasta guardar la observación.',
  },
  camera: {
    deniedTitle: 'Sin acceso a la cámara',
    deniedMessage: 'Permítela para hacer fotos y vídeos. Aún puedes escribir.',
    missingTitle: 'No hay ninguna cámara',
    missingMessage:
      'Conecta una cámara y vuelve a intentarlo, o usa Audio o Texto.',
    unavailableTitle: 'La cámara está ocupada',
    unavailableMessage:
      'Puede que otra aplicación la esté usando. Ciérrala o termina la videollamada y vuelve a intentarlo.',
    browserStep: 'Activa Cámara o elige Permitir.',
  },
  microphone: {
    deniedTitle: 'Sin acceso al micrófono',
    deniedMessage: 'Permítelo para grabar sonido. Aún puedes escribir.',
    missingTitle: 'No hay ningún micrófono',
    missingMessage:
      'Conecta un micrófono y vuelve a intentarlo, o usa Foto o Texto.',
    unavailableTitle: 'El micrófono está ocupado',
    unavailableMessage:
      'Puede que otra aplicación lo esté usando. Ciérrala o termina la llamada y vuelve a intentarlo.',
    browserStep: 'Activa Micrófono o elige Permitir.',
  },
  browserSteps: {
    title: 'Permítelo en tu navegador',
    open: 'Pulsa el icono situado a la izquierda de la dirección de esta página.',
    return:
      'Vuelve a esta página. Si nada cambia, da permiso también a tu navegador en los ajustes de privacidad del dispositivo.',
  },
  saveAs: 'Guardar como {{result}}',
  burst: {
    label: 'Ráfaga',
    hint: 'Haz las que quieras',
    count_one: '{{count, number}} guardada',
    count_other: '{{count, number}} guardadas',
    file_one: 'Asignar {{count, number}} foto',
    file_other: 'Asignar {{count, number}} fotos',
    savedToInbox_one: '{{count, number}} foto guardada en la Bandeja',
    savedToInbox_other: '{{count, number}} fotos guardadas en la Bandeja',
  },
};
