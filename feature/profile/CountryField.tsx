import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FieldFace, FieldFrame } from '@/components/form/FieldFrame';
import { offerChoices } from '@/components/overlay/choices';
import { Touchable } from '@/components/Touchable';
import { countries, countryName } from '@/helpers/regions';
import { useWords } from '@/hooks/useWords';
import { usePreferences } from '@/store/preferences';

export function CountryField(): ReactNode {
  const t = useWords();
  const locale = usePreferences((state) => state.locale);
  const { value, onChange } = useController<{ country: string }>({ name: 'country' }).field;
  const label = t('profile.country');
  const chosen = countryName(value, locale) ?? '';

  const choose = (): void =>
    offerChoices({
      title: label,
      choices: [
        { value: '', label: t('profile.noCountry') },
        ...countries(locale).map(({ code, name }) => ({ value: code, label: name })),
      ],
      selected: value,
      onChoose: onChange,
    });

  return (
    <FieldFrame label={label} invalid={false}>
      <Touchable aria-label={chosen ? `${label}: ${chosen}` : label} onPress={choose}>
        <FieldFace text={chosen} invalid={false} />
      </Touchable>
    </FieldFrame>
  );
}
