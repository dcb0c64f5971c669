import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  title: 'Te damos la bienvenida',
  subtitle: 'Inicia sesión para guardar lo que observas.',
  translationNote: 'Español traducido por un modelo de IA.',
  sceneTitle: 'Observa. Captura. Guarda.',
  sceneMessage:
    'Fotos, vídeos, audios y observaciones del aprendizaje, asignados a cada estudiante en segundos. Con o sin cobertura.',
  email: 'Correo electrónico',
  password: 'Contraseña',
  keepSignedIn: 'Mantener la sesión iniciada',
  submit: 'Iniciar sesión',
  useLink: 'Recibir un enlace por correo',
  useLinkHint: '¿Primera vez o has olvidado la contraseña?',
  usePassword: 'Usar una contraseña',
  askSchool:
    'Pide un enlace de acceso nuevo a quien administra Noticebook en tu centro.',
  request: {
    title: 'Entra con tu correo',
    subtitle:
      'Recibirás un enlace y un código. Después podrás elegir una contraseña nueva en Ajustes.',
    submit: 'Enviar el enlace',
    haveCode: 'Ya tengo un código',
  },
  code: {
    title: 'Revisa tu correo',
    subtitle:
      'Si {{email}} tiene una cuenta, hay un enlace y un código en camino.',
    label: 'Código',
    hint: 'Los {{digits}} dígitos del correo. Sirven una vez, durante {{minutes}} minutos.',
    resend: 'Enviar otro enlace',
    resent: 'Enlace nuevo solicitado',
  },
  link: {
    title: 'Termina de iniciar sesión',
    browserSubtitle:
      'Tu enlace sirve una vez. Úsalo en este navegador o en la aplicación Noticebook de este dispositivo.',
    phoneSubtitle: 'Tu enlace sirve una vez. Úsalo en este dispositivo.',
    openApp: 'Abrir la aplicación',
    continueHere: 'Continuar aquí',
    otherServerTitle: 'Este enlace es para {{server}}',
    otherServerMessage:
      'Todo lo que captures se guardaría allí. Continúa solo si es la dirección de tu centro.',
    useServer: 'Usar este servidor',
    unusableTitle: 'Este enlace no se puede usar',
    unusableSubtitle: 'No indica un servidor con una dirección segura (https).',
    signedInTitle: 'Sesión ya iniciada',
    signedInMessage:
      'Has abierto un enlace de acceso. Si es de otra cuenta, cierra la sesión para continuar con él.',
    keepAccount: 'Seguir con esta cuenta',
  },
  expired: {
    title: 'Este enlace ha caducado o ya se ha usado',
    subtitle: 'Un enlace sirve una vez, durante {{minutes}} minutos.',
    requestLink: 'Pedir un enlace nuevo',
  },
  server: {
    title: 'Busca tu centro',
    subtitle: 'Escribe la dirección de Noticebook que te ha dado tu centro.',
    label: 'Dirección del servidor',
    hint: 'Por ejemplo, noticebook.centro.org',
    change: 'Servidor: {{server}}',
    problems: {
      invalid: 'Escribe una dirección web, como noticebook.centro.org',
      insecure:
        'Usa una dirección https para proteger el trabajo de tus estudiantes',
      unreachable:
        'Sin conexión con esa dirección. Revisa cómo está escrita y tu red.',
      notNoticebook:
        'Ahí no responde ningún servidor de Noticebook. Confirma la dirección con tu centro.',
    },
  },
  reasons: {
    expired:
      'Tu sesión ha caducado. Lo que no se ha enviado está a salvo y se enviará cuando vuelvas a iniciar sesión.',
    revoked:
      'Se ha cerrado la sesión de este dispositivo. Lo que no se ha enviado está a salvo y se enviará cuando vuelvas a iniciar sesión.',
  },
};
