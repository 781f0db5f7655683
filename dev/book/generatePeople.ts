import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { LEVELS } from '@/constants/trade';
import { PEOPLE, SERVICES, type Person } from './people';

const GIVEN =
  'Ada Aiko Alba Anaïs Beatriz Björk Carmen Daria Elif Emma Fatima Greta Ida Jasmine Kaja Leila Marta Noor Olivia Paula Renée Sofia Tess Uma Vera Wanda Yara Zofia Алёна Ирина Ольга'.split(
    ' '
  );
const FAMILY =
  'Adler Álvarez Baker Brandt Çelik Chen Costa Dubois Evans Fischer García Haddad Ito Jansen Kim Kowalska Lopez Müller Nguyen Olsen Patel Rossi Silva Taylor Ward Yılmaz Иванова Петрова'.split(
    ' '
  );

export interface BookSize {
  clients: number;
  visitsEach: number;
  seed: number;
}

/** A book of any size. The same seed gives the same people. */
export function generatePeople({ clients, visitsEach, seed }: BookSize): Person[] {
  const random = xoroshiro128plus(seed);
  const between = (min: number, max: number): number => unsafeUniformIntDistribution(min, max, random);
  const oneOf = <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)] as Item;

  return Array.from({ length: clients }, () => {
    const { notes, strandResults, plan, care, history } = oneOf(PEOPLE);
    const [latest, gap] = [between(0, 120), between(28, 90)];
    return {
      name: `${oneOf(GIVEN)} ${oneOf(FAMILY)}`,
      phone: `(${between(201, 989)}) 555-0${between(100, 199)}`,
      notes,
      strandResults,
      plan,
      care,
      history: {
        ...history,
        service: oneOf(Object.values(SERVICES)),
        daysAgo: Array.from({ length: visitsEach }, (_, index) => latest + index * gap),
        diagnostic: { naturalLevel: oneOf(LEVELS), grayPct: between(0, 10) * 10 },
      },
    };
  });
}
