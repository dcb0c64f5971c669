import type { crash as english } from '../en/crash';

export const crash: typeof english = {
  screenTitle: 'Esta pantalla ha dejado de funcionar',
  appTitle: 'Noticebook ha dejado de funcionar',
  message:
    'Todo lo que guardaste o capturaste está a salvo en este dispositivo.',
  unsavedMessage:
    'Todo lo que guardaste está a salvo. Vuelve a intentarlo para recuperar lo que estabas escribiendo.',
  reopen: 'Volver a abrir Noticebook',
};
