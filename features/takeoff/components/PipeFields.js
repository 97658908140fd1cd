import { useState } from 'react';
import { View } from 'react-native';
import { LengthField, NumberField } from '../../../components/AutosaveFields';
import { CheckRow } from '../../../components/CheckRow';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { useCommands } from '../../../components/useCommands';
import { ValueRow } from '../../../components/ValueRow';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { getScaleAtPoint } from '../../../lib/scale/getScaleAtPoint';
import { getDisplayUnit } from '../../../lib/takeoff/displayUnits';
import {
  FITTING_CLASSES,
  getPipe,
  getVertexDepthFt,
  listFittings,
  listPipeSlopes,
} from '../../../lib/takeoff/pipe';
import { formatNumber } from '../../../lib/units/formatNumber';
import { formatLength } from '../../../lib/units/formatQuantity';
import {
  setFittingCountOverride,
  setPipeDiameter,
  updatePipeVertex,
} from '../../../store/measurements/pipeCommands';
import { FieldPair } from './FieldPair';

const TWO_DECIMALS = { minDecimals: 2, maxDecimals: 2 };

/** "2 × 45°, 1 × 90°", or "No bends". */
function formatFittingClasses(fittings) {
  const texts = FITTING_CLASSES.flatMap(({ label }) => {
    const count = fittings.filter((fitting) => fitting.label === label).length;
    return count > 0 ? [`${count} × ${label}`] : [];
  });
  return texts.join(', ') || 'No bends';
}

/** Civil plans give depths and elevations in decimal feet or meters, never in inches. */
function useElevationFormat() {
  const { label, factor } = getDisplayUnit('ft', useSetting('units'));
  return {
    suffix: label,
    format: (feet) => formatNumber(feet * factor, { minDecimals: 2, maxDecimals: 3 }),
  };
}

function VertexFields({ measurementId, index, vertex }) {
  const styles = useStyles(createStyles);
  const { runCommand } = useCommands();
  const elevationFormat = useElevationFormat();
  const saveChanges = (changes) => runCommand(updatePipeVertex, { measurementId, index, changes });
  const getFieldProps = (field) => ({
    ...elevationFormat,
    value: vertex[field],
    onSave: (feet) => saveChanges({ [field]: feet }),
  });
  return (
    <>
      <Stack style={styles.vertexFields}>
        <FieldPair>
          {/* Focus also scrolls the fields into view. */}
          <LengthField
            autoFocus={getVertexDepthFt(vertex) === null}
            label="Rim"
            {...getFieldProps('rimFt')}
          />
          <LengthField label="Invert" {...getFieldProps('invertFt')} />
        </FieldPair>
        {(vertex.rimFt === null || vertex.invertFt === null) && (
          <LengthField
            label="Depth"
            hint="Used when there is no rim and invert."
            {...getFieldProps('depthFt')}
          />
        )}
      </Stack>
      <CheckRow
        title="Structure"
        subtitle="A manhole or inlet, which is not a fitting"
        isChecked={vertex.isStructure}
        onChange={(isStructure) => saveChanges({ isStructure })}
      />
    </>
  );
}

function VertexList({ measurement, fittings }) {
  const styles = useStyles(createStyles);
  const [openIndex, setOpenIndex] = useState(null);
  const { suffix, format } = useElevationFormat();

  function describeVertex(vertex, index) {
    const fitting = fittings.find((candidate) => candidate.index === index);
    const depthFt = getVertexDepthFt(vertex);
    return [
      vertex.isStructure && 'Structure',
      fitting && `${fitting.label} fitting`,
      depthFt === null ? 'Add rim and invert' : `${format(depthFt)} ${suffix} deep`,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <View style={styles.vertexList}>
      {getPipe(measurement).vertices.map((vertex, index) => {
        const isOpen = index === openIndex;
        return (
          <View key={index} style={index > 0 && styles.divider}>
            <ListRow
              title={`Point ${index + 1}`}
              subtitle={describeVertex(vertex, index)}
              aria-expanded={isOpen}
              trailing={
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
              }
              onPress={() => setOpenIndex(isOpen ? null : index)}
            />
            {isOpen && (
              <VertexFields measurementId={measurement.id} index={index} vertex={vertex} />
            )}
          </View>
        );
      })}
    </View>
  );
}

/** fittingCount is that of the measurement's whole span, override applied. */
export function PipeFields({ measurement, sheet, fittingCount }) {
  const units = useSetting('units');
  const { runCommand } = useCommands();
  const measurementId = measurement.id;
  const { diameterFt, fittingCountOverride } = getPipe(measurement);
  const fittings = listFittings(measurement);
  return (
    <Section title="Pipe">
      <FieldPair>
        <LengthField
          isSmall
          label="Diameter"
          placeholder={units === 'metric' ? 'mm' : 'Inches'}
          value={diameterFt}
          onSave={(feet) => runCommand(setPipeDiameter, { measurementId, diameterFt: feet })}
        />
        <NumberField
          label="Fitting override"
          placeholder="Not set"
          keyboardType="number-pad"
          value={fittingCountOverride === null ? null : fittingCount}
          onSave={(count) =>
            runCommand(setFittingCountOverride, { measurementId, fittingCount: count })
          }
        />
      </FieldPair>
      <ValueRow label="Bends drawn" value={formatFittingClasses(fittings)} />
      {listPipeSlopes(measurement, getScaleAtPoint(sheet, measurement.points[0])).map(
        ({ startIndex, endIndex, lengthFt, slopePct }) => (
          <ValueRow
            key={startIndex}
            label={`Point ${startIndex + 1} to ${endIndex + 1} · ${formatLength(lengthFt, units)}`}
            value={`${slopePct < 0 ? 'Rises' : 'Falls'} ${formatNumber(Math.abs(slopePct), TWO_DECIMALS)}%`}
          />
        ),
      )}
      <VertexList measurement={measurement} fittings={fittings} />
    </Section>
  );
}

const createStyles = (colors) => ({
  vertexList: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  vertexFields: { paddingHorizontal: SPACING.gutter },
});
