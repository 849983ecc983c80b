import { createRoot } from 'react-dom/client';
import { App } from '../src/App.js';
import { createEngine } from '../src/Controllers/engine.js';
import { askForPersistence } from './persistence.js';
import { resetLocationOnLock } from './resetLocation.js';
import { services } from './services.js';
import { connectTabs } from './tabs.js';

import './noEval.js';
import './page.css';

export const launch = extraServices => {
  const engine = createEngine({ ...services, ...extraServices });
  connectTabs(engine, new BroadcastChannel('tidyround'));
  askForPersistence(engine.store);
  resetLocationOnLock(engine);
  createRoot(document.getElementById('root')).render(<App engine={engine} />);
};
