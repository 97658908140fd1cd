import { QuoteHost } from './components/QuoteHost';
import { AddScopeLinesScreen } from './screens/AddScopeLinesScreen';
import { CompareQuotesScreen } from './screens/CompareQuotesScreen';
import { NewQuoteRequestScreen } from './screens/NewQuoteRequestScreen';
import { QuoteEmailScreen } from './screens/QuoteEmailScreen';
import { QuoteReplyScreen } from './screens/QuoteReplyScreen';
import { QuoteRequestScreen } from './screens/QuoteRequestScreen';
import { QuotesScreen } from './screens/QuotesScreen';
import { VendorsScreen } from './screens/VendorsScreen';

export const quotesFeature = {
  Host: QuoteHost,
  routes: [
    { name: 'Quotes', getComponent: () => QuotesScreen },
    { name: 'Vendors', getComponent: () => VendorsScreen },
    { name: 'NewQuoteRequest', getComponent: () => NewQuoteRequestScreen, needsProject: true },
    { name: 'AddScopeLines', getComponent: () => AddScopeLinesScreen, needsProject: true },
    { name: 'CompareQuotes', getComponent: () => CompareQuotesScreen, needsProject: true },
    { name: 'QuoteRequest', getComponent: () => QuoteRequestScreen },
    { name: 'QuoteReply', getComponent: () => QuoteReplyScreen },
    { name: 'QuoteEmail', getComponent: () => QuoteEmailScreen },
  ],
};
