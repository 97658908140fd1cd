import { useState } from 'react';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QuoteSyncBanner } from '../../../components/QuoteSyncBanner';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppState } from '../../../contexts/useAppStore';
import { createAccountStore } from '../../../store/account/createAccountStore';
import { createQuoteStore } from '../../../store/quotes/createQuoteStore';
import { countWaitingChanges, getQuoteData } from '../../../store/quotes/selectors';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';
import { SignedOutState } from '../components/SignedOutState';

function hasUnsyncedChanges(state) {
  return countWaitingChanges(state) + getQuoteData(state).refusedIds.size > 0;
}

function SignedInAccount({ user, navigation }) {
  const { auth } = useServices();
  const { showToast, showError } = useToast();
  const isUnsynced = useAppState(createQuoteStore, hasUnsyncedChanges);
  const [isDeleting, setIsDeleting] = useState(false);

  const signOut = () =>
    auth
      .signOut()
      .then(() => showToast('Signed out. Sign in again to see this account’s quotes.'), showError);

  return (
    <ScrollBody>
      <RowCard>
        <ListRow icon="person-circle-outline" title={user.email} subtitle="Signed in" />
        <ListRow
          icon="mail-outline"
          title="Email provider"
          subtitle="Send quote requests from your address"
          hasChevron
          onPress={() => navigation.navigate('EmailProvider')}
        />
      </RowCard>
      <Section
        title="Sync"
        note="Only vendors, quote requests and replies sync. Plans, takeoffs and estimates stay on this phone."
      >
        <QuoteSyncBanner showsProgress isInset />
      </Section>
      <RowCard>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          subtitle={isUnsynced && 'Unsynced changes stay on this phone until you sign in again.'}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          title="Delete account"
          onPress={() => setIsDeleting(true)}
        />
      </RowCard>
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </ScrollBody>
  );
}

export function AccountScreen({ navigation }) {
  const user = useAppState(createAccountStore, (state) => state.user);
  return (
    <Screen title="Account">
      {user ? (
        <SignedInAccount user={user} navigation={navigation} />
      ) : (
        <SignedOutState
          icon="person-circle-outline"
          title="You’re not signed in"
          message="An account syncs vendors and quotes between your devices, and lets you email quote requests. Everything else works without one."
        />
      )}
    </Screen>
  );
}
