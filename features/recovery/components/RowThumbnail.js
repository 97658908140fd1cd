import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SheetThumbnail } from '../../../components/SheetThumbnail';
import { RADIUS } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

/** The picture at the start of a row: sheet's thumbnail, or icon when there is no sheet. */
export function RowThumbnail({ sheet, icon }) {
  const styles = useStyles(createStyles);
  if (sheet) return <SheetThumbnail sheet={sheet} style={styles.frame} />;
  return (
    <View style={[styles.frame, styles.iconTile]}>
      <Icon name={icon} size={20} color="muted" />
    </View>
  );
}

const createStyles = (colors) => ({
  frame: { width: 60, height: 40, borderRadius: RADIUS.badge },
  iconTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.section },
});
