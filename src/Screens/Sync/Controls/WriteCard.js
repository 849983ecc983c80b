import { Card } from '../../../Controls/Card.js';
import { Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';

/** What a write or upload is (its `words`), why it is here, what it holds, and `buttons`. */
export const WriteCard = ({
  words,
  icon = words.icon,
  tone = 'bad',
  reason,
  buttons,
  children,
}) => (
  <Card>
    <Row
      icon={icon}
      tone={tone}
      title={joinLabels(words.title, words.subject)}
      subtitle={reason}
    />
    {children}
    {buttons && <Line wrap>{buttons}</Line>}
  </Card>
);
