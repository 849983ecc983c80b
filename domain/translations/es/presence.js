export default {
  presence: {
    scanToStart: 'Escanear para iniciar',
    scanTitle: 'Escanear la etiqueta',
    scanHint: 'Apunte la cámara a la etiqueta.',
    scanAnd: {
      complete: 'Escanear y terminar',
      finish: 'Escanear y cerrar',
    },
    withoutScan: {
      start: 'Iniciar sin escanear',
      complete: 'Terminar sin escanear',
      finish: 'Cerrar sin escanear',
    },
    typeCode: 'Escribir el código',
    code: 'Código del centro',
    codeHint: 'Los 10 caracteres bajo el código QR.',
    notALabel: 'No es la etiqueta de ninguno de sus centros.',
    otherSite: 'Es la etiqueta de {{name}}.',
    nothingToScan: 'Ahora no hay nada que escanear para este trabajo.',
    torchOn: 'Encender la linterna',
    torchOff: 'Apagar la linterna',
    cameraErrors: {
      denied: 'Tidyround no tiene permiso para usar la cámara.',
      unavailable: 'La cámara no está disponible.',
    },
    kinds: {
      scanned: 'Escaneado',
      declared: 'Declarado',
      entered: 'Introducido por la oficina',
    },
    labels: {
      title: 'Etiquetas de los centros',
      action: 'Etiqueta',
      explanation:
        'Coloque la etiqueta en el centro. Los agentes la escanean para acreditar su presencia. No se toma la ubicación ni ninguna foto.',
      howTo: 'Escanee o escriba el código en Tidyround.',
      print_one: 'Imprimir la etiqueta',
      print_other: 'Imprimir {{count}} etiquetas',
      several: 'Etiquetas de varios centros',
      replace: 'Sustituir el código',
      replaceAndPrint: 'Sustituir e imprimir',
      replaceWarning:
        'La etiqueta anterior deja de valer ahora. Coloque la nueva en su lugar.',
      allSites: 'Todos los centros',
      noCodeYet: 'Aún sin código',
      noSites: 'Añada un centro para imprimir su etiqueta.',
    },
  },
  hours: { flags: { not_scanned: 'Sin escanear' } },
  fieldErrors: {
    wrong_site_code: 'No es el código de este centro. Revise cada carácter.',
    no_site_code: 'Un centro aún no tiene código.',
  },
};
