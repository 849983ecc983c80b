export default {
  fieldNames: {
    title: 'Título',
    body: 'Qué ha pasado',
  },
  reports: {
    report: 'Informe',
    new: 'Nuevo informe',
    edit: 'Editar el informe',
    save: 'Guardar informe',
    saved: 'Informe guardado',
    author: 'Autor',
    search: 'Buscar informes',
    none: 'Aún no hay informes',
    noneHint: 'Anote lo que encuentre, con fotos. Funciona sin cobertura.',
  },
  pdf: {
    page: 'Página {{page}} de {{pages}}',
    missingGlyphs:
      '{{mark}} sustituye a un carácter que no se puede imprimir aquí. La aplicación muestra el texto completo.',
    address: 'Dirección',
    client: 'Cliente',
    share: 'Compartir PDF',
  },
};
