export default {
  imports: {
    headings: {
      name: 'Nome, Nome completo, Colaborador, Funcionário, Trabalhador',
      firstName: 'Nome próprio, Primeiro nome',
      lastName: 'Apelido, Apelidos, Sobrenome, Último nome',
      role: 'Função, Perfil, Papel',
      team: 'Equipa',
      staffNumber:
        'Número de colaborador, N.º de colaborador, N.º colaborador, Número de funcionário, N.º funcionário, Número mecanográfico',
      phone: 'Telefone, Telemóvel, Tlm',
      email: 'E-mail, Correio eletrónico',
      login: 'Utilizador, Nome de utilizador',
      language: 'Idioma, Língua',
      site: 'Local, Nome do local, Locais',
      address: 'Morada, Endereço',
      client: 'Cliente, Nome do cliente',
      sector: 'Setor',
      tasks: 'Tarefas',
      instructions: 'Instruções, Acesso',
      item: 'Artigo, Produto, Designação',
      unit: 'Unidade, Embalagem',
      agents: 'Agentes, Colaboradores',
      date: 'Data, Data de início',
      start: 'Início, Hora de início',
      end: 'Fim, Hora de fim, Hora fim, Saída',
      days: 'Dias, Dias da semana',
      everyWeeks: 'Intervalo em semanas',
      until: 'Até, Data de fim',
      endsNextDay: 'Termina no dia seguinte, Dia seguinte',
    },
    words: {
      agent: 'agente, empregado de limpeza, empregada de limpeza',
      supervisor: 'supervisor, encarregado, encarregada, chefe de equipa',
      manager: 'gestor, gestora',
      en: 'inglês',
      fr: 'francês',
      es: 'espanhol',
      pt: 'português',
      yes: 'sim, verdadeiro',
      no: 'não, falso',
      everyDay: 'todos os dias, diariamente',
      workingDays: 'dias úteis',
      weekend: 'fim de semana, fins de semana',
      and: 'e, de, aos, às',
      to: 'a, até',
    },
    problems: {
      missing_column: 'Nenhuma coluna tem este cabeçalho.',
      column_twice: 'Duas colunas têm este cabeçalho. Mantenha uma.',
      extra_cells: 'Esta linha tem mais células do que cabeçalhos.',
      bad_quotes: 'Há aspas por fechar nesta linha.',
      unknown_role: 'Escreva agente, supervisor ou gestor.',
      unknown_language: 'Escreva inglês, francês, espanhol ou português.',
      not_a_time: 'Escreva uma hora como 06:30.',
      not_a_date:
        'Escreva uma data como 15/03/2027, pela mesma ordem das outras.',
      ambiguous_date: 'O dia e o mês podem estar trocados.',
      not_weekdays: 'Escreva dias como «seg qua» ou «seg-sex».',
      not_yes_or_no: 'Escreva sim ou não.',
      ambiguous:
        'Vários registos correspondem. Use um número de colaborador ou mude o nome de um em Administração.',
      person_twice:
        'Uma linha anterior pode ser a mesma pessoa. Dê a cada uma o seu número e o seu utilizador.',
      two_supervisors:
        'Uma linha anterior dá outro supervisor a esta equipa, que só tem um.',
      contradicts:
        'Uma linha anterior com o mesmo nome indica outra coisa aqui.',
      unknown_site:
        'Nenhum local tem este nome. Importe primeiro os seus locais.',
      unknown_sector: 'Este local não tem nenhum setor com este nome.',
      unknown_person:
        'Uma destas pessoas não consta. Verifique a ortografia ou importe-a primeiro.',
    },
    kinds: {
      people: 'Pessoal',
      sites: 'Locais',
      catalogue: 'Catálogo',
      planning: 'Agenda',
    },
  },
  fieldErrors: {
    too_many_rows:
      'Este ficheiro tem mais de 10 000 linhas. Divida-o em vários.',
    too_many_columns:
      'Este ficheiro tem mais colunas do que uma folha de cálculo aceita.',
    workbook_too_large:
      'Este livro é demasiado grande. Copie a lista para um novo.',
    not_a_spreadsheet:
      'Não é possível ler este ficheiro. Guarde-o como XLSX ou CSV, sem palavra-passe.',
    empty_file: 'Este ficheiro não tem linhas.',
  },
};
