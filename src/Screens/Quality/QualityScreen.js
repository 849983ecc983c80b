import { ChecksScreen } from './ChecksScreen.js';
import { DueSites } from './Due/DueSites.js';

export const QualityScreen = props =>
  props.route.params?.view === 'due' ? (
    <DueSites {...props} />
  ) : (
    <ChecksScreen {...props} />
  );
