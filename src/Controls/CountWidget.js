import { Card } from './Card.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** A Home widget that is one figure. It takes a Row's props. */
export const CountWidget = ({ count, ...row }) => (
  <Card isWidget>
    <Row {...row} aside={<Text variant="figure">{count}</Text>} />
  </Card>
);
