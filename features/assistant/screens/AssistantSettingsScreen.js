import { RowCard } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { ListRow } from '../../../components/ListRow';
import { LoadingState } from '../../../components/Progress';
import { Screen, ScrollBody } from '../../../components/Screen';
import { useTextForm } from '../../../components/useTextForm';
import { useAppState } from '../../../contexts/useAppStore';
import { useProject } from '../../../contexts/useProject';
import { DEFAULT_COMPANION_PORT } from '../../../lib/assistant/connection';
import { createConnectionStore } from '../../../store/assistant/createConnectionStore';
import { CompanionSection } from '../components/CompanionSection';
import { EMPTY_PROVIDER_TEXTS, ProviderSection } from '../components/ProviderSection';

function SettingsForms({ navigation }) {
  const { companionAddress, provider, status } = useAppState(
    createConnectionStore,
    (state) => state,
  );
  const projectName = useProject((project) => project.info.name);
  const companionForm = useTextForm({
    address: companionAddress ?? `http://localhost:${DEFAULT_COMPANION_PORT}`,
    token: '',
  });
  const providerForm = useTextForm({ ...EMPTY_PROVIDER_TEXTS, ...provider });
  const hasTypedToken = status !== 'connected' && companionForm.texts.token !== '';
  return (
    <ScrollBody>
      <CompanionSection form={companionForm} />
      <ProviderSection form={providerForm} />
      <RowCard>
        {projectName && (
          <ListRow
            icon="sparkles-outline"
            title="Ask the assistant"
            subtitle={projectName}
            hasChevron
            onPress={() => navigation.navigate('Assistant', undefined, { pop: true })}
          />
        )}
        <ListRow
          icon="checkmark-done-outline"
          title="AI Changes"
          subtitle="Review and live control"
          hasChevron
          onPress={() => navigation.navigate('AiChanges')}
        />
      </RowCard>
      <DiscardGuard
        hasChanges={hasTypedToken || providerForm.hasChanges}
        title="Discard these settings?"
        message="What you typed hasn’t been saved."
      />
    </ScrollBody>
  );
}

export function AssistantSettingsScreen({ navigation }) {
  const isLoaded = useAppState(createConnectionStore, (state) => state.isLoaded);
  return (
    <Screen title="AI assistant" subtitle="Optional">
      {isLoaded ? (
        <SettingsForms navigation={navigation} />
      ) : (
        <LoadingState message="Loading settings" />
      )}
    </Screen>
  );
}
