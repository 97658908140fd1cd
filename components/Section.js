import { SPACING } from '../constants/theme';
import { useTheme } from '../contexts/useTheme';
import { Button } from './Button';
import { Fill, Row, Stack } from './Stack';
import { Text } from './Text';

const BAND = { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm };

/** A titled part of a form or a scrolling screen, with an optional link and a note below it. */
export function Section({ title, actionLabel, onAction, note, children }) {
  return (
    <Stack gap="sm">
      <Row>
        <Fill>
          <Text variant="bodyMedium" role="heading">
            {title}
          </Text>
        </Fill>
        {actionLabel && <Button variant="link" label={actionLabel} onPress={onAction} />}
      </Row>
      {children}
      {note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}

/** The edge-to-edge band above a run of list rows, with an optional total. */
export function SectionBand({ title, value }) {
  const { colors } = useTheme();
  return (
    <Row style={[BAND, { backgroundColor: colors.section }]}>
      <Fill>
        <Text variant="captionMedium" color="secondary" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </Fill>
      <Text variant="captionMedium" color="secondary" isNumeric>
        {value}
      </Text>
    </Row>
  );
}
