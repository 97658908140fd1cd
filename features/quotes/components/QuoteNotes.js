import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';

/** Lists the notes of the compared quotes, if any has one. A row opens its request. */
export function QuoteNotes({ quotes }) {
  const navigation = useNavigation();
  const notedQuotes = quotes.filter(({ reply }) => reply.note !== '');
  if (notedQuotes.length === 0) return null;
  return (
    <Section title="Notes and terms">
      <RowCard>
        {notedQuotes.map(({ reply, vendorName }) => (
          <ListRow
            key={reply.id}
            title={vendorName}
            subtitle={reply.note}
            hasChevron
            onPress={() => navigation.navigate('QuoteRequest', { requestId: reply.requestId })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
