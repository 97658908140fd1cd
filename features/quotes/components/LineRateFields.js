import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { LineRateField } from './LineRateField';

/** Text inputs are slow to mount, so a long scope is shown this many lines at a time. */
const PAGE_SIZE = 40;

/** form is a useTextForm that holds each rate under its line's id. */
export function LineRateFields({ lines, form, excludedIds, onToggleExcluded }) {
  const [inputsByLineId] = useState(() => new Map());
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const shownLines = lines.slice(0, shownCount);
  const hiddenCount = lines.length - shownLines.length;
  const findNextLineId = (index) =>
    shownLines.slice(index + 1).find(({ id }) => !excludedIds.includes(id))?.id;

  return (
    <RowCard>
      {shownLines.map((line, index) => {
        const { value, error } = form.getFieldProps(line.id);
        return (
          <LineRateField
            key={line.id}
            line={line}
            text={value}
            error={error}
            isExcluded={excludedIds.includes(line.id)}
            inputsByLineId={inputsByLineId}
            nextLineId={findNextLineId(index)}
            onChangeText={form.setText}
            onToggleExcluded={onToggleExcluded}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show more lines (${hiddenCount} left)`}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </RowCard>
  );
}
