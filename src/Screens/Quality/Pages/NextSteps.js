import { useNavigation } from '@react-navigation/native';
import { DESCRIPTION_LENGTH } from '@tidyround/domain/interventions/adHoc';
import { weakItems } from '@tidyround/domain/quality/score';
import { wordResult } from '@tidyround/domain/quality/wording';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { useFormat } from '../../../Hooks/useFormat.js';

// The rework links to its check, which has whatever is left out here.
const addLineIfItFits = (text, line) =>
  text.length + line.length < DESCRIPTION_LENGTH ? `${text}\n${line}` : text;

const Step = ({ screen, params, ...button }) => {
  const navigation = useNavigation();
  return (
    <Button
      small
      kind="outline"
      style={{ flexGrow: 1, minWidth: '45%' }}
      onPress={() => navigation.push(screen, params)}
      {...button}
    />
  );
};

export const NextSteps = ({ check }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: checkId, siteId, sectorId, agentId } = check;
  const description = [
    t('quality.reworkAfter', { day: format.date(check.date, 'day') }),
    ...weakItems(check.items).map(
      item => `• ${item.label} ${wordResult(item)}`,
    ),
  ].reduce(addLineIfItFits);

  return (
    <Line wrap gap={10}>
      <Step
        icon="broom"
        title={t('quality.planRework')}
        screen="InterventionForm"
        params={{ siteId, sectorId, agentId, description, checkId }}
      />
      <Step
        icon="calendar-plus"
        title={t('appointments.appointment')}
        screen="AppointmentForm"
        params={{ agentId, checkId }}
      />
      <Step
        icon="refresh"
        title={t('quality.recheck')}
        screen="CheckForm"
        params={{ recheckOf: checkId }}
      />
    </Line>
  );
};
