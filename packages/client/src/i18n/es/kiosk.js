export const kiosk = {
  title: 'Quiosco de acceso',
  startOver: 'Empezar de nuevo',
  checks: {card: 'Tarjeta QR', face: 'Rostro', temperature: 'Temperatura'},
  pairing: {
    title: 'Vincular un quiosco',
    message:
      'Convierte este dispositivo en un quiosco de acceso. Un administrador obtiene el código en Quioscos.',
    code: 'Código de vinculación',
    submit: 'Iniciar quiosco',
    signIn: 'Prefiero iniciar sesión',
    revokedTitle: 'Este quiosco se ha desconectado',
    revokedMessage: 'Un administrador lo revocó o vinculó otro dispositivo. Pide un código nuevo.',
  },
  scan: {
    title: 'Muestra tu tarjeta QR',
    message: 'Te damos la bienvenida a {{name}}. Acerca tu tarjeta de visitante a la cámara.',
    repeated: 'Esta tarjeta se acaba de comprobar. Para repetir, retírala y vuelve a mostrarla.',
    camera: 'Lector de QR',
    cameraFailed: 'Cámara no disponible',
    cameraDenied: 'El quiosco necesita la cámara para leer tarjetas QR y verificar rostros.',
  },
  checking: {
    checkingCard: 'Comprobando tu tarjeta',
    checkingEntry: 'Comprobando tu entrada',
    message: 'Solo tardará un momento.',
  },
  face: {title: 'Verificación facial', step: '{{step}} de {{total}}'},
  temperature: {
    title: 'Control de temperatura',
    waiting: 'No te muevas mientras se mide tu temperatura.',
    askGuard: 'El personal de seguridad te tomará la temperatura.',
    silent: 'Aún no hay lectura. Vuelve a medir o avisa a seguridad.',
    implausible: 'No es una temperatura corporal. Vuelve a medir.',
    received: 'Gracias.',
    type: 'Anotar temperatura',
    field: 'Temperatura',
    fieldHint: 'Se registra como «temp. manual».',
    submit: 'Comprobar entrada',
  },
  result: {
    allowed: 'Permitido – ve con tu anfitrión',
    denied: 'Denegado',
    welcome: 'Hola, {{name}}. Hemos avisado a {{hostName}} de que estás aquí.',
    bookedElsewhere: 'Tu visita está reservada en {{siteName}}, no aquí.',
    passed: '{{label}}: correcto',
    failed: '{{label}}: no superado',
    countdown: 'Listo para la siguiente visita en {{seconds}} s',
    reasons: {
      invalid_qr: 'Esta tarjeta QR no es válida. Si tu visita ha cambiado, abre la tarjeta nueva.',
      wrong_site: 'Esta tarjeta QR es de otra sede.',
      not_approved: 'Esta visita no está aprobada o se canceló. Contacta con tu anfitrión.',
      too_early: 'Llegas pronto. Puedes entrar desde las {{time}} del {{date}}.',
      expired: 'Esta visita ya ha terminado. Reserva una nueva.',
      blocked: 'No podemos dejarte pasar en este momento. Habla con el personal de seguridad.',
      face_locked:
        'Tu verificación facial se bloqueó tras demasiados intentos. Habla con el personal de seguridad.',
      spoof: 'Suplantación detectada. Colócate en persona ante la cámara, sin fotos ni pantallas.',
      face_mismatch: 'Tu rostro no coincide con esta tarjeta. Habla con el personal de seguridad.',
      temperature: 'La temperatura supera los {{limit}}. Habla con el personal de seguridad.',
    },
  },
  problems: {
    offline: {
      title: 'Sin conexión',
      message:
        'Nadie puede entrar por aquí hasta que vuelva la conexión. Habla con el personal de seguridad.',
    },
    error: {
      title: 'No pudimos terminar la comprobación',
      message: 'Vuelve a intentarlo o habla con el personal de seguridad.',
    },
  },
  panels: {
    pin: 'PIN de seguridad',
    temperature: 'Anota la temperatura',
    settings: 'Ajustes del quiosco',
    pinChange: 'Cambiar PIN',
  },
  pin: {
    prompt: 'Introduce el PIN configurado en este dispositivo.',
    progress: '{{typed}} de {{total}} dígitos introducidos',
    deleteDigit: 'Borrar el último dígito',
    incorrect_one: 'PIN incorrecto. Queda {{count}} intento.',
    incorrect_other: 'PIN incorrecto. Quedan {{count}} intentos.',
    locked: 'Demasiados intentos. Prueba de nuevo en {{time}}.',
    field: 'Nuevo PIN de seguridad',
    fieldHint: '4 dígitos. Hace falta para anotar una temperatura o abrir los ajustes.',
    confirmation: 'Repite el PIN',
    wasChanged: 'PIN cambiado',
  },
  settings: {limit: 'Límite de temperatura'},
  thermometer: {
    title: 'Termómetro',
    unpairedHint: 'Sin termómetro, el personal de seguridad anota cada temperatura.',
    testHint: 'Haz una medición para probarlo.',
    testReading: 'Última lectura: {{temperature}}',
    find: 'Buscar un termómetro',
    pairWith: 'Vincular con {{name}}',
    forget: 'Olvidar termómetro',
    noneFound:
      'No se encontró ningún termómetro. Ponlo en modo de vinculación, acércalo y vuelve a intentarlo.',
    statuses: {
      unpaired: 'Sin termómetro',
      connecting: 'Esperando al termómetro',
      connected: 'Termómetro conectado',
      denied: 'Bluetooth sin permiso',
      off: 'Bluetooth apagado',
      unsupported: 'Sin Bluetooth',
      forgotten: 'Vincula de nuevo el termómetro',
    },
  },
  exit: {
    label: 'Salir del modo quiosco',
    title: '¿Salir del modo quiosco?',
    message:
      'Este dispositivo dejará de comprobar visitas y olvidará su PIN y su termómetro. Para volver a usarlo como quiosco hará falta un código nuevo.',
    confirm: 'Salir',
  },
  errors: {
    BLUETOOTH_DENIED:
      'Portico no tiene permiso para usar Bluetooth. Concédelo en los ajustes del dispositivo.',
    BLUETOOTH_OFF: 'El Bluetooth está apagado. Enciéndelo y vuelve a intentarlo.',
    BLUETOOTH_UNSUPPORTED:
      'Este dispositivo o navegador no admite termómetros Bluetooth. El personal de seguridad puede anotar cada temperatura.',
    PAIRING_CODE_INVALID:
      'El código es incorrecto, ya se usó o ha caducado. Pide uno nuevo a un administrador.',
  },
  validation: {
    guardPin: 'Escribe 4 dígitos',
    pairingCode: 'Escribe las 8 letras y cifras del código',
    pinConfirmation: 'Los dos PIN no coinciden',
  },
};
