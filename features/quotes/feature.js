import { QuotesScreen } from './screens/QuotesScreen';

export const quotesFeature = { routes: [{ name: 'Quotes', getComponent: () => QuotesScreen }] };
