import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../contexts/ServicesContext';

/** Offers sign-in, or explains that this build has no accounts. */
export function SignedOutState(props) {
  const navigation = useNavigation();
  if (!useServices().auth.isConfigured) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Accounts aren’t available"
        message="This copy of Tallyrod has no online service set up. Your vendors and quotes are kept on this phone."
      />
    );
  }
  return (
    <EmptyState actionLabel="Sign in" onAction={() => navigation.navigate('Welcome')} {...props} />
  );
}
