import { SPACING } from '../constants/theme';
import { IconButton } from './IconButton';
import { Fill, Row } from './Stack';
import { Text } from './Text';

const HEADER = { paddingLeft: SPACING.gutter, paddingRight: SPACING.xs, paddingBottom: SPACING.sm };

/** The title row of a bottom sheet or a side panel. trailing is an element before Close. */
export function PanelHeader({ title, subtitle, trailing, onClose }) {
  return (
    <Row style={HEADER}>
      <Fill>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Fill>
      {trailing}
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}
