import { useRecord } from '../../../Hooks/useRecords.js';
import { InstructionsCard } from '../../Instructions/InstructionsCard.js';

/** Draws nothing when the site has none, or they are not this person's to read. */
export const SiteInstructions = ({ siteId }) => {
  const instructions = useRecord('site-instructions', siteId);
  if (!instructions) return null;
  return <InstructionsCard key={siteId} instructions={instructions} />;
};
