import { format, parseISO } from 'date-fns';
import { AutosaveTextField } from '../../../../components/AutosaveFields';
import { DateField } from '../../../../components/DateField';
import { useCommands } from '../../../../components/useCommands';
import { useProject } from '../../../../contexts/useProject';
import { parseTimeOfDay, toInstant } from '../../../../lib/estimate/dueTime';
import { toCalendarDate } from '../../../../lib/formatDate';
import { setProjectDueAt } from '../../../../store/project/commands';
import { Columns } from '../fields';

const DEFAULT_DUE_TIME = '2:00 PM';

export function DueDateFields() {
  const dueAt = useProject((project) => project.info.dueAt);
  const { runCommand } = useCommands();
  const calendarDate = dueAt && toCalendarDate(parseISO(dueAt));
  const timeText = dueAt ? format(parseISO(dueAt), 'h:mm a') : DEFAULT_DUE_TIME;
  const saveDueAt = (date, text) =>
    runCommand(setProjectDueAt, { dueAt: date && toInstant(date, parseTimeOfDay(text)) });
  return (
    <Columns>
      <DateField
        label="Bid due date"
        isClearable
        value={calendarDate}
        onChange={(date) => saveDueAt(date, timeText)}
      />
      {dueAt && (
        <AutosaveTextField
          label="Due time"
          autoCorrect={false}
          autoCapitalize="characters"
          value={timeText}
          onSave={(text) => saveDueAt(calendarDate, text)}
        />
      )}
    </Columns>
  );
}
