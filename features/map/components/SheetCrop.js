import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RADIUS } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useStyles } from '../../../contexts/useTheme';
import { getCropTile } from '../../../lib/sheets/tilePyramid';

const HEIGHT = 88;
const WIDTH = 286;
const IMAGE_SIZE = 860;
const MARGIN_FACTOR = 1.3;

/** Returns the box around the text's that has the image's proportions. */
function getCropBox([minX, minY, maxX, maxY], { width, height }) {
  const scale = MARGIN_FACTOR * Math.max((maxX - minX) / width, (maxY - minY) / height);
  const [centerX, centerY] = [(minX + maxX) / 2, (minY + maxY) / 2];
  const [radiusX, radiusY] = [(width * scale) / 2, (height * scale) / 2];
  return [centerX - radiusX, centerY - radiusY, centerX + radiusX, centerY + radiusY];
}

function getImageSize(angle) {
  return angle % 180 === 0 ? { width: WIDTH, height: HEIGHT } : { width: HEIGHT, height: WIDTH };
}

/** Shows box of a page, rotated so that text which reads at angle is upright. */
export function SheetCrop({ page, box: [minX, minY, maxX, maxY], angle }) {
  const styles = useStyles(createStyles);
  const { sheetDocuments } = useServices();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const tile = getCropTile(getCropBox([minX, minY, maxX, maxY], getImageSize(angle)), IMAGE_SIZE);
    // The text beside the crop says the same, so a failure only leaves the icon in place.
    sheetDocuments
      .getTileUri(page, tile, { signal: controller.signal, priority: 'visible' })
      .then(setUri, () => {});
    return () => controller.abort();
  }, [sheetDocuments, page, minX, minY, maxX, maxY, angle]);

  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          alt=""
          style={[getImageSize(angle), { transform: [{ rotate: `${-angle}deg` }] }]}
        />
      ) : (
        <Icon name="document-outline" color="inputBorder" />
      )}
    </View>
  );
}

const createStyles = (colors) => ({
  frame: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.paper,
  },
});
