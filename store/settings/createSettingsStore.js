import { z } from 'zod';
import { CURRENCY_SYMBOLS } from '../../lib/units/formatMoney';
import { idSchema, textSchema, withNullDefault } from '../fields';
import { createDocumentStore } from '../persistence/createDocumentStore';

const companySchema = z.object({
  name: textSchema.default(''),
  address: textSchema.default(''),
  phone: textSchema.default(''),
  email: textSchema.default(''),
  licenseNumber: textSchema.default(''),
});

const settingsSchema = z.object({
  units: z.enum(['imperial', 'metric']).default('imperial'),
  currency: z.enum(Object.keys(CURRENCY_SYMBOLS)).default('USD'),
  company: companySchema.prefault({}),
  aiRequireReview: z.boolean().default(true),
  aiLiveControl: z.boolean().default(true),
  aiKeyRef: withNullDefault(z.string()),
  emailProviderConfigured: z.boolean().default(false),
  hasSeenWelcome: z.boolean().default(false),
  lastProjectId: withNullDefault(idSchema),
});

export function createSettingsStore({ keyValueStore }) {
  return createDocumentStore(keyValueStore, 'settings', settingsSchema);
}
