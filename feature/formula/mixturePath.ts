import type { MixtureFormValues } from '@/schemas/forms/mixtureForm';

/** The part of the visit form and of the strand test form that the mixture editor works on. */
export type MixtureHost = Record<'bowls' | 'zones', MixtureFormValues[]>;
export type MixturePath = `${keyof MixtureHost}.${number}`;
