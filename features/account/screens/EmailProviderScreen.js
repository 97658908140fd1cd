import { LoadingState } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { useAppState } from '../../../contexts/useAppStore';
import { createAccountStore } from '../../../store/account/createAccountStore';
import { createEmailProviderStore } from '../../../store/account/createEmailProviderStore';
import { EmailProviderForm } from '../components/EmailProviderForm';
import { SignedOutState } from '../components/SignedOutState';

const TITLE = 'Email provider';

export function EmailProviderScreen() {
  const user = useAppState(createAccountStore, (state) => state.user);
  const { provider, isLoaded } = useAppState(createEmailProviderStore, (state) => state);
  if (user && isLoaded)
    return <EmailProviderForm title={TITLE} provider={provider} accountEmail={user.email} />;
  return (
    <Screen title={TITLE}>
      {user ? (
        <LoadingState message="Loading your settings" />
      ) : (
        <SignedOutState
          icon="mail-outline"
          title="Sign in to send email"
          message="With an account, you can send quote requests from your own email address after you review them."
        />
      )}
    </Screen>
  );
}
