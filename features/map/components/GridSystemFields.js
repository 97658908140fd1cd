import { useState } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SelectField } from '../../../components/SelectField';
import { Fill, Row } from '../../../components/Stack';
import { findGridZone, GRID_ZONES } from '../../../lib/geodesy/gridZones';

const UTM = 'UTM';
const UNIT_OPTIONS = [
  { value: 'ftUS', label: 'US survey ft' },
  { value: 'ft', label: 'Intl. ft' },
  { value: 'm', label: 'Meters' },
];

const getSystemName = (zone) => zone.stateName ?? UTM;
const SYSTEM_OPTIONS = [...new Set([UTM, ...GRID_ZONES.map(getSystemName)])].map((name) => ({
  value: name,
  label: name,
}));
const listZones = (systemName) => GRID_ZONES.filter((zone) => getSystemName(zone) === systemName);

/** Chooses the { zoneName, unit } of a northing and easting. */
export function GridSystemFields({ value, onChange }) {
  const [systemName, setSystemName] = useState(
    () => value.zoneName && getSystemName(findGridZone(value.zoneName)),
  );

  function selectSystem(name) {
    const zones = listZones(name);
    setSystemName(name);
    onChange({ zoneName: zones.length === 1 ? zones[0].name : null, unit: zones[0].unit });
  }

  return (
    <>
      <Row align="flex-start">
        <Fill>
          <SelectField
            label="State or UTM"
            placeholder="Choose"
            options={SYSTEM_OPTIONS}
            value={systemName}
            onChange={selectSystem}
          />
        </Fill>
        {systemName && (
          <Fill>
            <SelectField
              label={systemName === UTM ? 'Zone' : 'NAD83 zone'}
              placeholder="Choose"
              options={listZones(systemName).map(({ name }) => ({
                value: name,
                label: name.replace(`${systemName} `, ''),
              }))}
              value={value.zoneName}
              onChange={(zoneName) => onChange({ ...value, zoneName })}
            />
          </Fill>
        )}
      </Row>
      <SegmentedControl
        label="Coordinate unit"
        options={UNIT_OPTIONS}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
    </>
  );
}
