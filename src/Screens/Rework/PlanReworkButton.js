import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';

/** `link` is `{ requestId }` or `{ reportId }`. `texts` become the description that the crew reads. */
export const PlanReworkButton = ({
  link,
  siteId,
  sectorId = siteId,
  texts,
  ...buttonProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = texts.filter(Boolean).join('\n');
  const params = { ...link, description, ...(siteId && { siteId, sectorId }) };
  return (
    <Button
      icon="broom"
      title={t('quality.planRework')}
      onPress={() => navigation.push('InterventionForm', params)}
      {...buttonProps}
    />
  );
};
