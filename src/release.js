import { version } from '../package.json';

export const RELEASE = `Tidyround ${version.replace(/\.0$/, '')}`;
