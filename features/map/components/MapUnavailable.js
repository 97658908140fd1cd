import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

export const MAP_NOTICES = {
  offline: { icon: 'cloud-offline-outline', title: 'Map and search need internet.' },
  notConfigured: {
    icon: 'map-outline',
    title: 'The map is not configured in this copy of Tallyrod.',
  },
};

/** The blank map. status is useMapStatus's, and hint says what still works. */
export function MapUnavailable({ status, hint }) {
  const { icon, title } = MAP_NOTICES[status];
  return (
    <Stack gap="sm" style={useStyles(createStyles).blank}>
      <Icon name={icon} size={32} color="secondary" />
      <Text variant="bodyMedium" align="center">
        {title}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {hint}
      </Text>
    </Stack>
  );
}

const createStyles = (colors) => ({
  blank: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: SPACING.gutter,
    backgroundColor: colors.canvas,
  },
});
