import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { formatCount } from '../../../lib/units/formatNumber';
import { listPlacedSheets } from '../../../store/map/selectors';
import { listActiveRecords } from '../../../store/records';
import { listRollPlots } from '../../../store/rollPlots/selectors';

function listShortcuts(project) {
  const placementCount = listPlacedSheets(project).length;
  const versionCount = listActiveRecords(project.modelVersions).length;
  const elementCount = listActiveRecords(project.modelElements).length;
  const rollPlotCount = listRollPlots(project).length;
  const modelStatus = elementCount > 0 ? formatCount(elementCount, 'element') : 'None yet';
  return [
    {
      routeName: 'Map',
      title: 'Map',
      icon: 'map-outline',
      status: placementCount > 0 ? formatCount(placementCount, 'placement') : 'Not placed',
    },
    {
      routeName: 'Model',
      title: '3D model',
      icon: 'cube-outline',
      status: versionCount > 0 ? formatCount(versionCount, 'version') : modelStatus,
    },
    {
      routeName: 'RollPlots',
      title: 'Roll plots',
      icon: 'albums-outline',
      status: rollPlotCount > 0 ? `${rollPlotCount} saved` : 'None yet',
    },
  ];
}

export function ProjectShortcuts({ project }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Row align="stretch" style={styles.row}>
      {listShortcuts(project).map(({ routeName, title, icon, status }) => (
        <Touchable
          key={routeName}
          aria-label={`${title}, ${status}`}
          style={styles.shortcut}
          onPress={() => navigation.navigate(routeName)}
        >
          <Icon name={icon} color="accent" />
          <Text variant="bodyMedium" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {status}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const createStyles = (colors) => ({
  row: { flexGrow: 1 },
  shortcut: {
    flex: 1,
    justifyContent: 'center',
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  title: { marginTop: SPACING.xs },
});
