export default {
  imports: {
    headings: {
      name: 'Nombre, Nombre completo, Nombre y apellidos, Apellidos y nombre, Empleado, Trabajador, Agente',
      firstName: 'Nombre de pila',
      lastName: 'Apellidos, Apellido',
      role: 'Rol, Perfil, Función, Cargo',
      team: 'Equipo, Cuadrilla',
      staffNumber:
        'Número de empleado, N.º de empleado, N.º empleado, Matrícula',
      phone: 'Teléfono, Móvil, Tlf',
      email: 'Correo, Correo electrónico',
      login: 'Usuario, Nombre de usuario',
      language: 'Idioma, Lengua',
      site: 'Centro, Nombre del centro, Centros, Sitio',
      address: 'Dirección',
      client: 'Cliente, Nombre del cliente',
      sector: 'Sector, Zona',
      tasks: 'Tareas',
      instructions: 'Instrucciones, Acceso',
      item: 'Artículo, Producto',
      unit: 'Unidad, Formato',
      agents: 'Agentes, Agente, Empleados',
      date: 'Fecha, Fecha de inicio',
      start: 'Inicio, Hora de inicio, Hora inicio, Entrada',
      end: 'Fin, Hora de fin, Hora fin, Salida',
      days: 'Días, Días de la semana',
      everyWeeks: 'Intervalo en semanas, Intervalo',
      until: 'Hasta, Fecha de fin',
      endsNextDay: 'Termina al día siguiente, Día siguiente',
    },
    words: {
      agent: 'agente, limpiador, limpiadora, operario, operaria',
      supervisor:
        'supervisor, supervisora, encargado, encargada, jefe de equipo, jefa de equipo',
      manager: 'gerente',
      en: 'inglés',
      fr: 'francés',
      es: 'español, castellano',
      pt: 'portugués',
      yes: 'sí, s, verdadero',
      no: 'no, falso',
      everyDay: 'todos los días, diario',
      workingDays: 'entre semana, días laborables',
      weekend: 'fin de semana, fines de semana',
      and: 'y, de, los, el, cada',
      to: 'a, al',
    },
    problems: {
      missing_column: 'Ninguna columna tiene este encabezado.',
      column_twice: 'Dos columnas tienen este encabezado. Deje una.',
      extra_cells: 'Esta línea tiene más celdas que encabezados.',
      bad_quotes: 'Hay unas comillas sin cerrar en esta línea.',
      unknown_role: 'Escriba agente, supervisor o gerente.',
      unknown_language: 'Escriba inglés, francés, español o portugués.',
      not_a_time: 'Escriba una hora como 06:30.',
      not_a_date:
        'Escriba una fecha como 15/03/2027, en el mismo orden que las demás.',
      ambiguous_date: 'El día y el mes podrían estar invertidos.',
      not_weekdays: 'Escriba días como «lun mié» o «lun-vie».',
      not_yes_or_no: 'Escriba sí o no.',
      ambiguous:
        'Coinciden varios registros. Use un número de empleado o renombre uno en Administración.',
      person_twice:
        'Una línea anterior puede ser la misma persona. Dé a cada una su número de empleado y su usuario.',
      two_supervisors:
        'Una línea anterior da otro supervisor a este equipo, que solo tiene uno.',
      contradicts:
        'Una línea anterior con el mismo nombre indica otra cosa aquí.',
      unknown_site:
        'Ningún centro tiene este nombre. Importe antes sus centros.',
      unknown_sector: 'Este centro no tiene ningún sector con este nombre.',
      unknown_person:
        'Alguna de estas personas no consta. Revise la ortografía o impórtela antes.',
    },
    kinds: {
      people: 'Personal',
      sites: 'Centros',
      catalogue: 'Catálogo',
      planning: 'Agenda',
    },
  },
  fieldErrors: {
    too_many_rows: 'Este archivo supera las 10 000 filas. Divídalo en varios.',
    too_many_columns:
      'Este archivo tiene más columnas de las que admite una hoja de cálculo.',
    workbook_too_large:
      'Este libro es demasiado grande. Copie la lista en uno nuevo.',
    not_a_spreadsheet:
      'No se puede leer este archivo. Guárdelo como XLSX o CSV, sin contraseña.',
    empty_file: 'Este archivo no tiene filas.',
  },
};
