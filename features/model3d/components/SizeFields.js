import { LengthField } from '../../../components/AutosaveFields';
import { Fill, Row } from '../../../components/Stack';

const FIELD_PROPS = {
  height: { label: 'Height' },
  thickness: { label: 'Thickness', isSmall: true },
  diameter: { label: 'Diameter', isSmall: true },
  baseElevationFt: { label: 'Elevation' },
};

/** One field for each of fields, and the base elevation. onSave receives (field, feet). */
export function SizeFields({ fields, values, onSave }) {
  return (
    <Row align="flex-start">
      {[...fields, 'baseElevationFt'].map((field) => (
        <Fill key={field}>
          <LengthField
            {...FIELD_PROPS[field]}
            value={values[field]}
            onSave={(value) => onSave(field, value)}
          />
        </Fill>
      ))}
    </Row>
  );
}
