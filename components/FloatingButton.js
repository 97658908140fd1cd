import { FLOATING_SHADOW, SPACING } from '../constants/theme';
import { Button } from './Button';

/** Bottom padding that keeps the end of a list clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 88;

const FLOATING = {
  position: 'absolute',
  right: SPACING.gutter,
  bottom: SPACING.gutter,
  ...FLOATING_SHADOW,
};

export function FloatingButton(props) {
  return <Button icon="add" style={FLOATING} {...props} />;
}
