export default {
  refusals: {
    invalid: 'Faltan datos o son incorrectos.',
    bad_credentials: 'El usuario o la contraseña no son correctos.',
    unauthenticated:
      'Su sesión ha terminado. Vuelva a entrar: su trabajo sin enviar se conserva.',
    not_authorised: 'Cuenta no autorizada – contacte con su organización',
    forbidden: 'Su rol no lo permite.',
    password_change_required: 'Elija primero su contraseña.',
    not_found: 'Esto ya no existe o no tiene acceso.',
    changed: 'Alguien lo ha cambiado mientras tanto.',
    too_large: 'Es demasiado grande para enviarlo.',
    unsupported_media_type: 'El servidor no puede leer datos en este formato.',
    too_many_requests: 'Demasiados intentos. Vuelva a probar en 15 minutos.',
    server_busy:
      'El servidor está atendiendo muchas solicitudes de su organización. Vuelva a probar en un momento.',
    photo_directory_unwritable:
      'El servidor no puede escribir en su carpeta de fotos.',
    list_full:
      'El historial de este elemento está lleno y no admite más entradas. Cree uno nuevo para continuar.',
    key_reused: 'Ya se envió otro cambio con esta clave.',
    server_error:
      'El servidor ha tenido un problema. Vuelva a probar en un momento.',
    unavailable: 'El servidor está ocupado. Vuelva a probar en un momento.',
    unreachable:
      'No se puede contactar con el servidor. Compruebe la conexión y vuelva a probar.',
    device_failed:
      'El dispositivo no ha podido guardarlo. Libere espacio y vuelva a probar.',
    set_aside: 'Lo apartó para poder enviar el resto.',
    depends: 'Depende de un cambio anterior que no se envió.',
  },
  errorsByField: {
    siteId: {
      required: 'Elija un centro.',
    },
    sectorId: {
      required: 'Elija un sector.',
    },
    agentId: {
      required: 'Elija un agente.',
    },
  },
  fieldErrors: {
    required: 'Rellene este campo.',
    invalid: 'Este valor no es válido.',
    too_long: 'Este texto es demasiado largo.',
    too_many: 'Hay demasiados.',
    out_of_range: 'Este valor está fuera de los límites.',
    not_whole: 'Use un número entero.',
    bad_characters: 'Este texto contiene un carácter que no se puede guardar.',
    unknown: 'Esta opción ya no está disponible.',
    unknown_field: 'El servidor no conoce este campo.',
    repeated: 'Este valor se ha indicado más de una vez.',
    taken: 'Ya está en uso.',
    changed: 'Otra persona lo ha cambiado.',
    not_editable: 'Esto no se puede cambiar aquí.',
    not_an_email: 'No es una dirección de correo.',
    not_a_time_zone: 'Use un nombre de zona horaria como Europe/Madrid.',
    not_a_lead: 'Elija un supervisor o un gerente.',
    not_in_site: 'Este sector pertenece a otro centro.',
    not_in_team: 'Elija a alguien de su equipo.',
    last_manager: 'La organización necesita un gerente activo.',
    password_too_short: 'Use al menos 8 caracteres.',
    wrong_password: 'No es su contraseña actual.',
    same_password: 'Elija una contraseña distinta de la anterior.',
    not_a_picture: 'Este archivo no es una imagen legible.',
    not_listed: 'El registro no incluye esta foto.',
    too_many_pixels: 'Esta imagen tiene demasiados píxeles.',
    file_too_large: 'Este archivo es demasiado grande.',
  },
};
