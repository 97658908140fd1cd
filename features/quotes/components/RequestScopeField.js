import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { ScopeField } from '../../../components/ScopeField';
import { Stack } from '../../../components/Stack';
import { useProject } from '../../../contexts/useProject';
import { formatCount } from '../../../lib/units/formatNumber';
import { listScopeLines } from '../../../store/quotes/selectors';

/** Chooses a request's scope, and says how many estimate lines the vendors will be asked to price. */
export function RequestScopeField({ scopeCode, onChange }) {
  const navigation = useNavigation();
  const lineCount = useProject((project) => listScopeLines(project, scopeCode).length);
  const hasUnscopedLines = useProject((project) => listScopeLines(project, null).length > 0);
  return (
    <Stack gap="sm">
      <ScopeField isRequired value={scopeCode} onChange={onChange} />
      {scopeCode !== null && (
        <Banner
          isInset
          tone={lineCount > 0 ? 'info' : 'warning'}
          message={
            lineCount > 0
              ? `Vendors will price ${formatCount(lineCount, 'estimate line')}.`
              : 'This scope has no estimate lines, so vendors can only give a total price.'
          }
          actionLabel={hasUnscopedLines ? 'Add lines' : undefined}
          onAction={() => navigation.navigate('AddScopeLines', { scopeCode })}
        />
      )}
    </Stack>
  );
}
