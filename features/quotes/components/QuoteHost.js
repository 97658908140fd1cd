import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../../../contexts/useAppStore';
import { createEmailProviderStore } from '../../../store/account/createEmailProviderStore';
import { createQuoteStore } from '../../../store/quotes/createQuoteStore';

/** Creates the stores at launch, so that quotes sync before their tab is opened. */
export function QuoteHost() {
  useAppStore(createEmailProviderStore);
  const { flush } = useAppStore(createQuoteStore).actions;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', flush);
    return () => subscription.remove();
  }, [flush]);
  return null;
}
