import { launch } from './phone/launch.js';

launch();
