import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { PromptDialog } from '../../../components/PromptDialog';
import { Screen, ScrollBody } from '../../../components/Screen';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { addExternalDocRef, removeExternalDocRef } from '../../../store/estimate/bidCommands';
import { getEstimate } from '../../../store/estimate/selectors';

export function ExternalDocumentsScreen() {
  const references = useProject(getEstimate)?.externalDocRefs ?? [];
  const { runCommand, tryCommand } = useCommands();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="External documents"
      footer={<Button label="Add a document" onPress={() => setIsAdding(true)} />}
    >
      {references.length === 0 ? (
        <EmptyState
          icon="link-outline"
          title="No external documents"
          message="Note the documents outside this project that the estimate relies on, such as a soils report on a shared drive."
        />
      ) : (
        <ScrollBody>
          <RowCard>
            {references.map((reference) => (
              <ListRow
                key={reference}
                icon="link-outline"
                title={reference}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    label={`Remove ${reference}`}
                    onPress={() =>
                      tryCommand(removeExternalDocRef, { reference }, 'Document removed')
                    }
                  />
                }
              />
            ))}
          </RowCard>
          <Banner
            isInset
            tone="neutral"
            message="While a document is listed here, the project can’t be exported as a portable folder."
          />
        </ScrollBody>
      )}
      {isAdding && (
        <PromptDialog
          title="Add a document"
          label="Name, link or location"
          autoCapitalize="none"
          autoCorrect={false}
          confirmLabel="Add"
          onSubmit={(reference) => runCommand(addExternalDocRef, { reference })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
