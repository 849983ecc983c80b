export default {
  photos: {
    photo: 'Foto',
    take: 'Hacer foto',
    gallery: 'Galería',
    open: 'Abrir la foto {{number}}',
    remove: 'Quitar la foto {{number}}',
    retry: 'Reintentar',
    states: {
      waiting: 'Pendiente de subir',
      uploaded: 'Subida',
      missing: 'Archivo perdido',
    },
    openSettings: 'Abrir los ajustes',
    browserSteps:
      'Pulse el icono junto a la dirección de esta página, abra los permisos del sitio y permita la cámara.',
    problems: {
      denied:
        'Tidyround no tiene permiso para usar la cámara o sus fotos. Permítalo en los ajustes o guarde sin fotos.',
      unavailable:
        'La cámara no está disponible. Elija una foto de la galería.',
      not_a_picture:
        'Se ha omitido un archivo porque no es una imagen legible.',
      too_many_one: 'Solo cabe {{count}} foto. Quítela para añadir otra.',
      too_many_other: 'Caben {{count}} fotos. Quite una para añadir otra.',
    },
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    position: '{{number}} de {{total}}',
    needsConnection:
      'Esta foto aún no está en este dispositivo. Se mostrará cuando haya conexión.',
    notUploaded: 'Esta foto no se ha subido desde el dispositivo que la tomó.',
  },
};
