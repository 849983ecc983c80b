import { version } from '../package.json';

export const APP_VERSION = version;

export const RELEASE = `Tidyround ${version.replace(/\.0$/, '')}`;
