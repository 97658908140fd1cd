import { useMemo } from 'react';
import { View } from 'react-native';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { ListRow } from '../../../components/ListRow';
import { SearchableRows } from '../../../components/SearchableRows';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { groupByKey } from '../../../lib/groupByKey';
import { KIND_BY_MEASUREMENT_TYPE } from '../../../lib/model3d/solid';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { getGroupColor } from '../../../lib/takeoff/markupScene';
import { formatCount } from '../../../lib/units/formatNumber';
import { findGroup } from '../../../store/groups/selectors';

const MAX_COUNT_WITHOUT_SEARCH = 8;
const MAX_NAMED_SHEET_COUNT = 3;
const INSET = { paddingHorizontal: SPACING.gutter };

/** Returns one choice for each type in a group, and for each ungrouped takeoff. */
function listChoices(project, measurements) {
  const getKey = ({ id, type, groupId, spanId }) =>
    `${findGroup(project, groupId)?.id ?? spanId ?? id}/${type}`;
  return [...groupByKey(measurements, getKey)].map(([id, members]) => {
    const group = findGroup(project, members[0].groupId);
    return { id, group, members, name: group?.name ?? getMeasurementName(members[0]) };
  });
}

function describeMembers(members, sheetsById) {
  const sheetNames = [...new Set(members.map(({ sheetId }) => sheetsById[sheetId].name))];
  const location =
    sheetNames.length > MAX_NAMED_SHEET_COUNT
      ? formatCount(sheetNames.length, 'sheet')
      : sheetNames.join(', ');
  return `${formatCount(members.length, KIND_BY_MEASUREMENT_TYPE[members[0].type])} · ${location}`;
}

/** onChoose receives the measurement ids of the chosen group or takeoff. */
export function TakeoffChoices({ measurements, onChoose }) {
  const project = useProject((openProject) => openProject);
  const choices = useMemo(() => listChoices(project, measurements), [project, measurements]);
  const renderChoice = ({ id, group, name, members }) => (
    <ListRow
      key={id}
      hasChevron
      leading={<ColorSwatch color={getGroupColor(group)} />}
      title={name}
      subtitle={describeMembers(members, project.sheets)}
      onPress={() => onChoose(members.map((member) => member.id))}
    />
  );

  if (choices.length === 0)
    return (
      <Text color="secondary" style={INSET}>
        Nothing to add. Measure a length, an area or a pipe run on a sheet, then add it here.
      </Text>
    );
  if (choices.length <= MAX_COUNT_WITHOUT_SEARCH) return <View>{choices.map(renderChoice)}</View>;
  return (
    <SearchableRows
      placeholder="Search takeoffs"
      listMatches={(query) =>
        choices.filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase()))
      }
      renderRow={renderChoice}
    />
  );
}
