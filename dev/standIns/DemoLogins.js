import { useTranslation } from '../../src/Context/Language.js';
import { Chip } from '../../src/Controls/Chips.js';
import { useParentForm } from '../../src/Controls/Forms/Field.js';
import { Column, Line } from '../../src/Controls/Layout.js';
import { Caption } from '../../src/Controls/Text.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins.js';

export const DemoLogins = () => {
  const { t } = useTranslation();
  const form = useParentForm();

  const signInAs = login => {
    form.setValue('login', login);
    form.setValue('password', DEMO_PASSWORD);
    return form.submit();
  };

  return (
    <Column gap={8}>
      <Caption>Demo</Caption>
      <Line wrap>
        {Object.entries(DEMO_LOGINS).map(([role, login]) => (
          <Chip
            key={role}
            title={t(`roles.${role}`)}
            onPress={() => signInAs(login)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Line>
    </Column>
  );
};
