import { launch } from '../../web/launch.js';
import { standIns } from '../standIns/index.js';

launch(standIns);
