import type { Level, Procedure } from '@/constants/trade';
import type { ClientDetails } from '@/schemas/forms/clientForm';
import type { Diagnostic, Fields } from '@/schemas/records';

export interface Recipe {
  label: string;
  brand: string;
  /** Grams of each shade. */
  shades: [string, number][];
  pct: number;
  ratio: string;
  minutes: number;
}

export interface Service {
  procedures: Procedure[];
  recipes: Recipe[];
  level: Level;
  price: number;
}

const recipe = (
  label: string,
  brand: string,
  pct: number,
  ratio: string,
  minutes: number,
  ...shades: Recipe['shades']
): Recipe => ({ label, brand, shades, pct, ratio, minutes });

const LIGHTENER = recipe('Lightener', 'Blondor', 6, '1:2', 40, ['Powder', 30]);

export const SERVICES = {
  ashRoots: {
    procedures: ['roots', 'toning'],
    level: 7,
    price: 120,
    recipes: [
      recipe('Roots', 'Koleston', 6, '1:1', 35, ['7/0', 30], ['7/1', 15]),
      recipe('Toner', 'Color Touch', 1.9, '1:2', 15, ['9/16', 30]),
    ],
  },
  espresso: {
    procedures: ['gloss'],
    level: 2,
    price: 75,
    recipes: [recipe('Gloss', 'Shades EQ', 2, '1:1', 20, ['03N', 30], ['02M', 30])],
  },
  balayage: {
    procedures: ['balayage', 'toning'],
    level: 9,
    price: 240,
    recipes: [LIGHTENER, recipe('Toner', 'Shades EQ', 2, '1:1', 15, ['09V', 30], ['09GI', 30])],
  },
  chocolate: {
    procedures: ['fullColor'],
    level: 4,
    price: 110,
    recipes: [recipe('All over', 'Igora Royal', 3, '1:1', 30, ['4-68', 40], ['4-0', 20])],
  },
  copper: {
    procedures: ['roots', 'gloss'],
    level: 6,
    price: 135,
    recipes: [recipe('Roots', 'Majirel', 6, '1:1.5', 35, ['6.46', 25], ['6.3', 15])],
  },
  grayCover: {
    procedures: ['roots'],
    level: 5,
    price: 85,
    recipes: [recipe('Roots', 'Topchic', 6, '1:1', 35, ['5NN', 25], ['5B', 15])],
  },
} satisfies Record<string, Service>;

export interface Person extends ClientDetails {
  /** Their usual service, and how many days ago they had it each time. */
  history?: { service: Service; daysAgo: number[]; diagnostic: Diagnostic; result?: string; nextTime?: string };
  /** What a test of the lightener gave on roots, mid-lengths and ends. */
  allergyTest?: [daysAgo: number, product: string, result: Fields<'allergyTests'>['result']];
  caution?: Pick<Fields<'cautions'>, 'kind' | 'text'>;
  strandResults?: [string, string, string];
  plan?: string[];
  care?: [product: string, instructions: string];
}

export const STRAND_RECIPE = { ...LIGHTENER, shades: [['Powder', 5]] } satisfies Recipe;

/** Made-up people, with phone numbers from the range that is kept for fiction. */
export const PEOPLE: Person[] = [
  {
    name: 'Amara Bell',
    phone: '(415) 555-0134',
    notes: 'Tight curls. No ammonia.',
    history: { service: SERVICES.espresso, daysAgo: [2, 60, 121], diagnostic: { naturalLevel: 2, porosity: 'low' } },
    care: ['Leave-in conditioner', 'On damp hair after each wash.'],
  },
  {
    name: 'Chloé Durand',
    phone: '(415) 555-0171',
    email: 'chloe@example.com',
    notes: 'Sensitive scalp: keep lightener off the skin.',
    history: {
      service: SERVICES.balayage,
      daysAgo: [19, 110, 205],
      diagnostic: { naturalLevel: 7, porosity: 'high', undertone: 'Pale yellow' },
      result: 'Clean pearl blonde, bright around the face.',
    },
    allergyTest: [210, 'Koleston 6/0', 'reaction'],
    caution: { kind: 'allergy', text: 'PPD' },
    care: ['Violet shampoo', 'Once a week, for three minutes at most.'],
  },
  {
    name: 'Elena Koch',
    phone: '(415) 555-0108',
    email: 'elena@example.com',
    birthDate: '1978-04-12',
    notes: 'Likes it cool, never golden. Prefers mornings.',
    history: {
      service: SERVICES.ashRoots,
      daysAgo: [42, 85, 130, 176, 224, 268],
      diagnostic: { naturalLevel: 5, grayPct: 40, porosity: 'high' },
      result: 'Even coverage, a little warm at the temples.',
      nextTime: '5 g more ash at the temples',
    },
    allergyTest: [201, 'Koleston 7/0', 'noReaction'],
    strandResults: ['Level 9, pale yellow', 'Level 8, some orange left', 'Lifted fast, feels dry'],
    plan: ['Bond treatment', 'Lift the ends to level 9', 'Blend the gray with fine highlights'],
    care: ['Bond repair mask', 'Ten minutes, once a week. Heat protection before every blow-dry.'],
  },
  {
    name: 'Hana Sato',
    phone: '(415) 555-0122',
    birthDate: '--09-03',
    history: { service: SERVICES.chocolate, daysAgo: [5, 70], diagnostic: { naturalLevel: 2, undertone: 'Red' } },
    allergyTest: [72, 'Igora Royal 4-68', 'noReaction'],
    caution: { kind: 'boxDye', text: 'Black, on the ends' },
    strandResults: ['Level 6, orange', 'Level 5, red-orange', 'Barely moved: old box dye'],
    plan: ['Color remover on the ends', 'Caramel balayage'],
  },
  {
    name: 'Inés Molina',
    phone: '(415) 555-0190',
    history: {
      service: SERVICES.copper,
      daysAgo: [8, 50, 93, 140],
      diagnostic: { naturalLevel: 5, grayPct: 10 },
      result: 'Rich copper, good shine.',
      nextTime: 'Refresh the ends for the last 10 minutes',
    },
  },
  { name: 'June Okafor', phone: '(415) 555-0147', notes: 'Sent by Amara. Wants to try auburn.' },
  {
    name: 'Lena Novak',
    phone: '(415) 555-0163',
    history: { service: SERVICES.balayage, daysAgo: [26, 118], diagnostic: { naturalLevel: 8, porosity: 'medium' } },
  },
  {
    name: 'Łukasz Wójcik',
    phone: '(415) 555-0115',
    notes: 'Soft gray blending only.',
    history: { service: SERVICES.grayCover, daysAgo: [14, 45, 77], diagnostic: { naturalLevel: 5, grayPct: 50 } },
  },
  {
    name: 'Margaret O’Neill-Castellanos',
    phone: '(415) 555-0156',
    birthDate: '1956-11-30',
    history: {
      service: SERVICES.grayCover,
      daysAgo: [21, 49, 77, 105, 133],
      diagnostic: { naturalLevel: 4, grayPct: 90, porosity: 'low' },
      nextTime: 'Start at the hairline, it resists',
    },
  },
  {
    name: 'Selin Işık',
    phone: '(415) 555-0128',
    history: { service: SERVICES.chocolate, daysAgo: [400, 460], diagnostic: { naturalLevel: 3 } },
  },
  {
    name: 'Zoë Carter',
    phone: '(415) 555-0139',
    notes: 'Swims three times a week.',
    history: { service: SERVICES.copper, daysAgo: [33], diagnostic: { naturalLevel: 6, porosity: 'high' } },
    care: ['Chelating shampoo', 'After the pool, then a rich conditioner.'],
  },
  {
    name: 'Мира Соколова',
    phone: '+1 415 555 0177',
    notes: 'Два года назад красилась хной.',
    history: { service: SERVICES.ashRoots, daysAgo: [11, 56], diagnostic: { naturalLevel: 6, grayPct: 20 } },
  },
];
