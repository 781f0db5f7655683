import type { ReactNode } from 'react';
import { IconLine } from '@/components/IconLine';
import { countryName } from '@/helpers/regions';
import { useWords } from '@/hooks/useWords';
import { closestLocale, LANGUAGES } from '@/locales';
import type { Fields } from '@/schemas/records';
import { usePreferences } from '@/store/preferences';

export function ProfileFacts({ profile }: { profile: Fields<'profile'> }): ReactNode {
  const t = useWords();
  const language = usePreferences((state) => state.locale);
  const { name, email, city, country, locale, defaultUnit, oxidantScale, currency, allergyTestMonths: count } = profile;
  const settings = [
    locale && LANGUAGES[closestLocale([locale])].name,
    defaultUnit && t(`settings.units.${defaultUnit}`),
    oxidantScale && t(`settings.scales.${oxidantScale}`),
    currency,
    count && `${t('allergy.setting')}: ${t('allergy.every', { count })}`,
  ];
  const lines = [
    ['person-outline', [name]],
    ['mail-outline', [email]],
    ['location-outline', [city, country && countryName(country, language)]],
    ['settings-outline', settings],
  ] as const;
  return lines.map(
    ([icon, parts]) =>
      parts.some(Boolean) && <IconLine key={icon} icon={icon} text={parts.filter(Boolean).join(', ')} />
  );
}
