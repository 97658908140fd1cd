import { useState } from 'react';
import licenses from '../../../assets/generated/licenses.json';
import { BottomSheet } from '../../../components/BottomSheet';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';

function describePackage({ version, license }) {
  return [version, license].filter(Boolean).join(' · ');
}

export function LicensesScreen() {
  const [selectedEntry, setSelectedEntry] = useState(null);
  return (
    <Screen title="Open-source licenses">
      <ScrollBody>
        <RowCard>
          {licenses.map((entry) => {
            const hasText = entry.paragraphs.length > 0;
            return (
              <ListRow
                key={entry.name}
                title={entry.name}
                subtitle={describePackage(entry)}
                hasChevron={hasText}
                onPress={hasText ? () => setSelectedEntry(entry) : undefined}
              />
            );
          })}
        </RowCard>
      </ScrollBody>
      {selectedEntry && (
        <BottomSheet
          title={selectedEntry.name}
          subtitle={describePackage(selectedEntry)}
          onClose={() => setSelectedEntry(null)}
        >
          {selectedEntry.paragraphs.map((paragraph, index) => (
            <Text key={index} variant="caption" color="secondary">
              {paragraph}
            </Text>
          ))}
        </BottomSheet>
      )}
    </Screen>
  );
}
