import { Children } from 'react';
import { Fill, Row } from '../../../components/Stack';

/** Lays out fields or buttons side by side at equal widths. */
export function FieldPair({ children }) {
  return (
    <Row align="flex-start">{Children.map(children, (child) => child && <Fill>{child}</Fill>)}</Row>
  );
}
