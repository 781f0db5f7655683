import isEqual from 'fast-deep-equal';
import type { ClientDetails } from '@/schemas/forms/clientForm';
import type { Client } from '@/schemas/records';
import { combine } from './duplicates';
import type { SkippedRow } from './readClients';

/** A card that the book has, with the blanks that a list fills in. */
export interface Gain {
  card: Client;
  details: Partial<ClientDetails>;
}

const detailsOf = ({ phone, email, birthDate, notes }: Partial<ClientDetails>): Partial<ClientDetails> => ({
  phone,
  email,
  birthDate,
  notes,
});

export function gainsOf(skipped: SkippedRow<Client>[]): Gain[] {
  const fuller = new Map<Client, ClientDetails>();
  for (const row of skipped) {
    if (row.reason === 'alreadyInBook')
      fuller.set(row.existing, combine(fuller.get(row.existing) ?? row.existing, row.client));
  }
  return [...fuller]
    .map(([card, client]) => ({ card, details: detailsOf(client) }))
    .filter(({ card, details }) => !isEqual(detailsOf(card), details));
}

export function blanksOf(card: Client): string[] {
  return Object.entries(detailsOf(card)).flatMap(([field, value]) => (value ? [] : field));
}
