export const DEMO_PASSWORD = 'sparkling-floors';

export const DEMO_LOGINS = {
  agent: 'a.diallo',
  supervisor: 'k.meunier',
  manager: 'e.novak',
};

export const ARABIC_AGENT_LOGIN = 's.mansour';
