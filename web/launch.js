import './noEval.js';
import './page.css';
import { i18n } from '@tidyround/domain/translations/translator';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App.js';
import { createEngine } from '../src/Controllers/engine.js';
import { askForPersistence } from './persistence.js';
import { services } from './services.js';

export const launch = extraServices => {
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  const engine = createEngine({ ...services, ...extraServices });
  askForPersistence(engine.store);
  createRoot(document.getElementById('root')).render(<App engine={engine} />);
};
