import { AutosaveTextField } from '../../../components/AutosaveFields';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { useAppStore } from '../../../contexts/useAppStore';
import { useSetting } from '../../../contexts/useSettings';
import { createSettingsStore } from '../../../store/settings/createSettingsStore';

const FIELD_PROPS = {
  name: { label: 'Company name', autoCapitalize: 'words', textContentType: 'organizationName' },
  address: {
    label: 'Address',
    multiline: true,
    autoCapitalize: 'words',
    textContentType: 'fullStreetAddress',
  },
  phone: { label: 'Phone', keyboardType: 'phone-pad', autoComplete: 'tel' },
  email: {
    label: 'Email',
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'email',
  },
  licenseNumber: {
    label: 'Contractor license number',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
};

export function CompanyDetailsScreen() {
  const company = useSetting('company');
  const settingsStore = useAppStore(createSettingsStore);

  function saveField(field, text) {
    const { value, update } = settingsStore.getState();
    update({ company: { ...value.company, [field]: text.trim() } });
  }

  return (
    <Screen title="Company details">
      <ScrollBody>
        <Text color="secondary">These head every bid and report. A blank field is left out.</Text>
        <Stack>
          {Object.entries(FIELD_PROPS).map(([field, props]) => (
            <AutosaveTextField
              key={field}
              value={company[field]}
              maxLength={MAX_NAME_LENGTH}
              onSave={(text) => saveField(field, text)}
              {...props}
            />
          ))}
        </Stack>
      </ScrollBody>
    </Screen>
  );
}
