export default {
  imports: {
    headings: {
      name: 'Name, Full name, Display name, Employee name, Employee, Staff, Person, Cleaner, Agent',
      firstName: 'First name, Given name, Forename',
      lastName: 'Last name, Surname, Family name',
      role: 'Role, Profile, Position',
      team: 'Team, Team name, Crew',
      staffNumber:
        'Staff number, Staff no, Staff ID, Employee number, Employee no, Employee ID, Payroll number, Payroll ID',
      phone:
        'Phone, Phone number, Mobile, Mobile phone, Mobile number, Cell, Tel',
      email: 'E-mail, E-mail address, Mail',
      login: 'Username, Login, Username or e-mail',
      language: 'Language, Locale',
      site: 'Site, Site name, Sites, Location, Building',
      address: 'Address, Site address, Address text',
      client: 'Client, Client name, Customer, Customer name',
      sector: 'Sector, Sector name, Area',
      tasks: 'Tasks, Task list',
      instructions: 'Instructions, Site instructions, Access',
      item: 'Item, Item name, Items, Product, Product name',
      unit: 'Unit, Units, Packaging',
      agents: 'Agents, Agent, Cleaners, Employees, People',
      date: 'Date, Start date, First day',
      start: 'Start, Start time, Starts, From',
      end: 'End, End time, Ends, Finish, To',
      days: 'Days, Weekdays, Repeat on',
      everyWeeks: 'Weeks apart, Every weeks, Interval',
      until: 'Until, Repeat until, End date, Last day',
      endsNextDay: 'Ends next day, Next day, Overnight',
    },
    words: {
      agent: 'agent, cleaner, operative',
      supervisor: 'supervisor, team leader, team lead, site lead',
      manager: 'manager',
      en: 'en, English',
      fr: 'fr, French',
      es: 'es, Spanish',
      pt: 'pt, Portuguese',
      yes: 'yes, y, true, 1, x',
      no: 'no, n, false, 0',
      everyDay: 'every day, daily',
      workingDays: 'weekdays, working days',
      weekend: 'weekend, weekends',
      and: 'and, from, every, on',
      to: 'to, through, thru',
    },
    problems: {
      missing_column: 'No column has this heading.',
      column_twice: 'Two columns have this heading. Keep one.',
      extra_cells: 'This line has more cells than there are headings.',
      bad_quotes: 'A quotation mark on this line is not closed.',
      unknown_role: 'Write agent, supervisor or manager.',
      unknown_language: 'Write English, French, Spanish or Portuguese.',
      not_a_time: 'Write a time such as 06:30.',
      not_a_date:
        'Write a date such as 2027-03-15, in the same order as the others.',
      ambiguous_date: 'The day and the month could be swapped.',
      not_weekdays: 'Write days such as “Mon Wed” or “Mon-Fri”.',
      not_yes_or_no: 'Write yes or no.',
      ambiguous:
        'Several records match this. Use a staff number, or rename one in Admin.',
      person_twice:
        'An earlier line may be the same person. Give each their own staff number and username.',
      two_supervisors:
        'An earlier line gives this team another supervisor. A team has one.',
      contradicts:
        'An earlier line with the same name says something else here.',
      unknown_site: 'No site has this name. Import your sites first.',
      unknown_sector: 'This site has no sector of this name.',
      unknown_person:
        'Someone here is not among your people. Check the spelling, or import them first.',
    },
    kinds: {
      people: 'People',
      sites: 'Sites',
      catalogue: 'Catalogue',
      planning: 'Planning',
    },
  },
  fieldErrors: {
    too_many_rows:
      'This file has more than 10,000 rows. Split it into several.',
    too_many_columns: 'This file has more columns than a spreadsheet can hold.',
    workbook_too_large:
      'This workbook holds too much to open. Copy the list into a new one.',
    not_a_spreadsheet:
      'This file cannot be read. Save it as XLSX or CSV, with no password.',
    empty_file: 'This file has no rows.',
  },
};
