import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PromptDialog } from '../../../components/PromptDialog';
import { Row } from '../../../components/Stack';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatCoordinate, formatMapValue } from '../../../lib/geodesy/formatMapValue';
import { computeMapValue } from '../../../lib/geodesy/mapMeasure';
import { PLACE_KINDS } from '../../../lib/location/placeKinds';
import {
  addLocationPin,
  deleteLocationPin,
  deleteMapMeasure,
  renameLocationPin,
  renameMapMeasure,
  setPlacementOpacity,
} from '../../../store/map/commands';
import { addLineFromMapMeasure, findLineUsingMapMeasure } from '../../../store/map/estimateLink';
import { OpacityRow } from './OpacityRow';
import { Panel } from './Panel';

const FILL = { flex: 1 };

function EditButtons({ name, onRename, onDelete }) {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <IconButton
        isOutlined
        icon="create-outline"
        label="Rename"
        color="text"
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        isOutlined
        icon="trash-outline"
        label="Delete"
        color="danger"
        onPress={onDelete}
      />
      {isRenaming && (
        <PromptDialog
          title="Rename"
          label="Name"
          initialValue={name}
          selectTextOnFocus
          confirmLabel="Save"
          onSubmit={onRename}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function MeasurePanel({ measure, drawing, canEditShape, onClose }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const { runCommand, tryCommand } = useCommands();
  const { id: mapMeasureId, name, kind } = measure;
  const line = useProject((project) => findLineUsingMapMeasure(project, mapMeasureId));

  function openLine() {
    const lineItemId =
      line?.id ?? tryCommand(addLineFromMapMeasure, { mapMeasureId, units }).result;
    if (lineItemId) navigation.navigate('LineEditor', { lineItemId });
  }

  return (
    <Panel
      caption={name}
      title={formatMapValue({ kind, valueFt: computeMapValue(kind, drawing.shape.coords) }, units)}
      note={canEditShape && 'Hold and drag any point to reshape it.'}
      onClose={onClose}
    >
      <Row>
        {drawing.selectedIndex === null ? (
          <Button
            variant="secondary"
            label={line ? 'Open estimate line' : 'Add to estimate'}
            style={FILL}
            onPress={openLine}
          />
        ) : (
          <Button
            variant="secondary"
            label="Remove point"
            style={FILL}
            onPress={drawing.removeSelectedPoint}
          />
        )}
        <EditButtons
          name={name}
          onRename={(text) => runCommand(renameMapMeasure, { mapMeasureId, name: text })}
          onDelete={() => tryCommand(deleteMapMeasure, { mapMeasureId }, `${name} deleted`)}
        />
      </Row>
    </Panel>
  );
}

export function PinPanel({ pin: { id: pinId, label, lat, lng, sourcePage }, onClose }) {
  const navigation = useNavigation();
  const { runCommand, tryCommand } = useCommands();
  return (
    <Panel
      caption={sourcePage ? `Site pin from page ${sourcePage}` : 'Site pin'}
      title={label}
      note={`${formatCoordinate([lng, lat])} · Hold and drag to move`}
      onClose={onClose}
    >
      <Row>
        <Button
          variant="secondary"
          label="Align a sheet"
          style={FILL}
          onPress={() => navigation.navigate('AlignSheet')}
        />
        <EditButtons
          name={label}
          onRename={(text) => runCommand(renameLocationPin, { pinId, label: text })}
          onDelete={() => tryCommand(deleteLocationPin, { pinId }, 'Pin deleted')}
        />
      </Row>
    </Panel>
  );
}

/** A search result that is not saved yet. coord is where the user has moved it. */
export function PlacePanel({ place: { kind, name, coord }, onPlaced, onClose }) {
  const { tryCommand } = useCommands();
  const { description, isApproximate } = PLACE_KINDS[kind];

  function placePin() {
    // The panel lists a pin's coordinates, and they change when it is moved.
    const label = kind === 'coordinates' ? 'Site' : name;
    const { isApplied, result } = tryCommand(addLocationPin, { coord, label });
    if (isApplied) onPlaced(result);
  }

  return (
    <Panel
      caption={description}
      title={name}
      note={isApproximate && 'Tap the site on the map to move the pin there.'}
      onClose={onClose}
    >
      <Button label="Place pin" icon="location-outline" onPress={placePin} />
    </Panel>
  );
}

export function PlacedSheetPanel({ placedSheet: { sheet, placement }, onClose }) {
  const navigation = useNavigation();
  const { runCommand } = useCommands();
  const params = { sheetId: sheet.id };
  return (
    <Panel
      caption="Aligned sheet"
      title={[sheet.name, sheet.title].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <OpacityRow
        value={placement.opacity}
        onChange={(opacity) =>
          runCommand(
            setPlacementOpacity,
            { placementId: placement.id, opacity },
            { isUndoable: false },
          )
        }
      />
      <Row align="stretch">
        <Button
          variant="secondary"
          label="Realign"
          style={FILL}
          onPress={() => navigation.navigate('AlignSheet', params)}
        />
        <Button
          variant="secondary"
          label="My position"
          style={FILL}
          onPress={() => navigation.navigate('FieldPosition', params)}
        />
      </Row>
    </Panel>
  );
}
