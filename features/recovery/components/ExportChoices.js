import { RowCard } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { Section } from '../../../components/Section';
import { formatSize, sumSizes } from '../../../lib/portable/formatSize';
import { formatCount } from '../../../lib/units/formatNumber';
import { COLLECTIONS } from '../../../store/collections';

function countCategory(counts, category) {
  return COLLECTIONS.filter(({ exportCategory }) => exportCategory === category).reduce(
    (total, { name }) => total + counts[name],
    0,
  );
}

/** counts comes from countContents. sourceFiles is null while it loads. */
export function ExportChoices({ categories, counts, sourceFiles, onChange }) {
  const choices = [
    {
      name: 'sources',
      title: 'Source files',
      subtitle: sourceFiles
        ? `${formatCount(sourceFiles.length, 'file')} · ${formatSize(sumSizes(sourceFiles))}`
        : 'Plan PDFs and images',
    },
    {
      name: 'estimates',
      title: 'Estimate',
      subtitle: `${formatCount(counts.lineItems, 'line')}, with your rates and markups`,
    },
    {
      name: 'history',
      title: 'Estimate history',
      subtitle: formatCount(countCategory(counts, 'history'), 'saved version'),
      isDisabled: !categories.estimates,
    },
    {
      name: 'resourceLibrary',
      title: 'Resource library',
      subtitle: `${formatCount(countCategory(counts, 'resourceLibrary'), 'rate')} kept with this project`,
    },
  ];
  return (
    <Section
      title="Include"
      note="Anyone with the folder can read the prices in it. Settings, AI keys, quote requests and your company codebook are never included."
    >
      <RowCard>
        {choices.map(({ name, ...props }) => (
          <CheckRow
            key={name}
            isChecked={categories[name] && !props.isDisabled}
            onChange={(isChecked) => onChange({ ...categories, [name]: isChecked })}
            {...props}
          />
        ))}
      </RowCard>
    </Section>
  );
}
