import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  title: 'Te damos la bienvenida',
  subtitle: 'Inicia sesión para guardar lo que observas.',
  email: 'Correo electrónico',
  password: 'Contraseña',
  keepSignedIn: 'Mantener la sesión iniciada',
  submit: 'Iniciar sesión',
  reasons: {
    expired:
      'Tu sesión ha caducado. Lo que no se ha enviado está a salvo y se enviará cuando vuelvas a iniciar sesión.',
    revoked:
      'Se ha cerrado la sesión de este dispositivo. Lo que no se ha enviado está a salvo y se enviará cuando vuelvas a iniciar sesión.',
  },
};
