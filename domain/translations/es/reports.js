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
};
