import { z } from 'zod';
import type { CARD_TABLES } from '@/constants/book';
import { LIMITS } from '@/constants/limits';
import { PHOTO_STAGES } from '@/constants/photos';
import { ALLERGY_RESULTS, CAUTION_KINDS, LEVELS, OXIDANT_SCALES, POROSITIES, UNITS, ZONES } from '@/constants/trade';
import { amount, birthDate, day, email, oxidantPct, phone, price, ratio, requiredText, text, whole } from './values';

const shortText = text(LIMITS.shortText);
const longText = text(LIMITS.longText);
const currency = z.string().regex(/^[A-Z]{3}$/);

export const formulaLineSchema = z.object({
  id: z.uuid(),
  brand: shortText,
  shade: shortText,
  amount,
  unit: z.enum(UNITS),
  developerPct: oxidantPct.optional(),
  ratio: ratio.optional(),
  additive: z.literal(true).optional(),
});

const mixture = {
  id: z.uuid(),
  minutes: whole(LIMITS.minutes).optional(),
  lines: z.array(formulaLineSchema).max(LIMITS.linesInBowl),
};

export const bowlSchema = z.object({ ...mixture, label: shortText.optional(), note: longText.optional() });

export const strandZoneSchema = z.object({ ...mixture, zone: z.enum(ZONES), result: longText.optional() });

export const diagnosticSchema = z.object({
  naturalLevel: z.literal(LEVELS).optional(),
  grayPct: whole(LIMITS.grayPct).optional(),
  currentLevel: z.literal(LEVELS).optional(),
  undertone: shortText.optional(),
  porosity: z.enum(POROSITIES).optional(),
});

/** What the records of each table hold, apart from the id and stamps that the write path gives them. */
export const recordSchemas = {
  profile: z.object({
    name: text(LIMITS.name).optional(),
    email: email.optional(),
    country: z.string().length(2).optional(),
    city: shortText.optional(),
    locale: shortText.optional(),
    defaultUnit: z.enum(UNITS).optional(),
    oxidantScale: z.enum(OXIDANT_SCALES).optional(),
    currency: currency.optional(),
    allergyTestMonths: whole({ min: 1, max: 120 }).optional(),
  }),
  /** Apart from the profile, so that an upload in the background never competes with what the colorist typed. */
  profilePhoto: z.object({ photoRemoteKey: z.string().optional() }),
  clients: z.object({
    ownerId: z.uuid(),
    name: requiredText(LIMITS.name, 'name'),
    phone: phone.optional(),
    email: email.optional(),
    birthDate: birthDate.optional(),
    notes: longText.optional(),
    /** The import that the card came from. Such a client is not a new one in analytics. */
    importId: z.uuid().optional(),
    mergedInto: z.uuid().optional(),
    mergedAt: z.iso.datetime().optional(),
  }),
  visits: z
    .object({
      clientId: z.uuid(),
      date: day,
      procedures: z.array(shortText),
      diagnostic: diagnosticSchema.optional(),
      bowls: z.array(bowlSchema).max(LIMITS.bowls),
      resultNotes: longText.optional(),
      nextTime: longText.optional(),
      price: price.optional(),
      currency: currency.optional(),
    })
    .refine((visit) => visit.price === undefined || visit.currency !== undefined),
  strandTests: z.object({
    clientId: z.uuid(),
    date: day,
    zones: z.array(strandZoneSchema).refine((zones) => zones.map(({ zone }) => zone).join() === ZONES.join()),
    notes: longText.optional(),
  }),
  planSteps: z.object({
    clientId: z.uuid(),
    text: requiredText(LIMITS.longText),
    targetDate: day.optional(),
    done: z.boolean(),
    order: z.number(),
  }),
  careAdvice: z.object({
    clientId: z.uuid(),
    date: day,
    product: shortText.optional(),
    instructions: requiredText(LIMITS.longText),
  }),
  allergyTests: z.object({
    clientId: z.uuid(),
    date: day,
    /** `HH:MM` on the salon's clock. */
    time: z.iso.time({ precision: -1 }),
    product: requiredText(LIMITS.shortText),
    result: z.enum(ALLERGY_RESULTS),
    notes: longText.optional(),
  }),
  /** One allergy, or one entry of the chemical history. Each is a record, so that no edit of the card can drop it. */
  cautions: z.object({
    clientId: z.uuid(),
    kind: z.enum(CAUTION_KINDS),
    text: longText.optional(),
    date: day.optional(),
  }),
  /** Each photo is a record, so that two devices can add to one visit. Its picture is found by its id. */
  photos: z.object({
    clientId: z.uuid(),
    /** Its visit or strand test. Without one it belongs to the card. */
    parentId: z.uuid().optional(),
    stage: z.enum(PHOTO_STAGES).optional(),
    date: day,
    /** Its place among those that were saved with it. */
    order: z.number().optional(),
  }),
  earlierVersions: z.object({ table: z.string(), recordId: z.string(), fields: z.record(z.string(), z.unknown()) }),
};

export type Table = keyof typeof recordSchemas;
export const TABLES = Object.keys(recordSchemas) as Table[];
export type CardTable = (typeof CARD_TABLES)[number];
export type Fields<T extends Table> = z.infer<(typeof recordSchemas)[T]>;

const isKnown = (table: string): table is Table => Object.hasOwn(recordSchemas, table);

/** Restores and pulls check records by the thousand, so each table's rules are compiled when first needed. */
const compiled: Partial<Record<Table, z.ZodType>> = {};

/** Whether the book can hold this content. A table of a newer release is held unread, so anything in it will do. */
export function isReadable(table: string, content: unknown): boolean {
  return !isKnown(table) || z.validate((compiled[table] ??= z.compile(recordSchemas[table])), content);
}

export interface Stamps {
  id: string;
  createdAt: string;
  updatedAt: string;
  rev: string;
}
export type Stored<T extends Table> = Fields<T> & Stamps;

export type FormulaLine = z.infer<typeof formulaLineSchema>;
export type Bowl = z.infer<typeof bowlSchema>;
export type Diagnostic = z.infer<typeof diagnosticSchema>;
export type Client = Stored<'clients'>;
export type Visit = Stored<'visits'>;
export type StrandTest = Stored<'strandTests'>;
export type PlanStep = Stored<'planSteps'>;
export type AllergyTest = Stored<'allergyTests'>;
export type Caution = Stored<'cautions'>;
export type CareAdvice = Stored<'careAdvice'>;
