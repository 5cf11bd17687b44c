export const auth = {
  welcome: {
    title: 'Te damos la bienvenida a Portico',
    tagline: 'Tu rostro es tu pase',
    message:
      'Asistencia con verificación facial para el personal y sin colas en recepción para las visitas.',
    start: 'Empezar',
    pairKiosk: 'Usar este dispositivo como quiosco',
  },
  highlights: {
    attendance: {
      title: 'Ficha con tu rostro',
      subtitle: 'Sirve cualquier cámara. Sin tarjetas ni contacto.',
    },
    leave: {
      title: 'Permisos sin correos',
      subtitle: 'Solicita, aprueba y mira quién está fuera.',
    },
    visits: {
      title: 'Visitas con tarjeta QR',
      subtitle: 'Reserva y ve directamente con tu anfitrión.',
    },
  },
  email: {
    title: 'Inicia sesión o regístrate',
    message: 'Te enviaremos un código de seis dígitos. Sin contraseña.',
    label: 'Correo electrónico',
    placeholder: 'nombre@ejemplo.com',
    submit: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Hemos enviado un código a {{email}}. Es válido durante {{minutes}} minutos.',
    label: 'Código de seis dígitos',
    submit: 'Iniciar sesión',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}} s',
    resent: 'Te hemos enviado otro código',
    changeEmail: 'Usar otro correo',
  },
  server: {
    title: 'Dirección del servidor',
    hint: 'Es el principio del enlace de tu invitación.',
    placeholder: 'portico.ejemplo.com',
  },
  sessionExpired: 'Tu sesión ha caducado. Inicia sesión de nuevo para continuar.',
  errors: {
    CODE_ATTEMPTS_EXCEEDED: 'Demasiados intentos fallidos. Pide otro código.',
    CODE_EXPIRED: 'Ese código ha caducado o ya se ha usado. Pide otro.',
    CODE_INCORRECT: 'Ese código no es correcto. Intentos restantes: {{remainingAttempts}}.',
    SERVER_NOT_FOUND: 'Ningún servidor de Portico responde en esta dirección.',
  },
  validation: {
    serverAddress: 'Introduce una dirección como portico.ejemplo.com',
    httpsRequired: 'Usa una dirección que empiece por https://',
    signInCode: 'Introduce los seis dígitos',
  },
};
