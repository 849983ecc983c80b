import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../Controls/Row.js';
import { StateChip } from '../Controls/StateChips.js';
import { TYPE_ICONS, useDescribe } from '../useDescribe.js';

/** A row that leads to an appointment from a record that is linked to it. */
export const AppointmentLink = ({ appointment, title }) => {
  const navigation = useNavigation();
  const describe = useDescribe();
  return (
    <Row
      icon={TYPE_ICONS[appointment.type]}
      title={title ?? describe.type(appointment)}
      subtitle={describe.start(appointment)}
      status={<StateChip appointment={appointment} />}
      onPress={() => navigation.push('Appointment', { id: appointment.id })}
    />
  );
};
