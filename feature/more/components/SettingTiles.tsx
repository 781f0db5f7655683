import type { ReactNode } from 'react';
import { attempt } from '@/components/overlay/attempt';
import { offerChoices, type Choice } from '@/components/overlay/choices';
import { THEMES } from '@/constants/book';
import { ALLERGY_TEST, OXIDANT_SCALES, UNITS } from '@/constants/trade';
import { LockTile } from '@/feature/lock/LockTile';
import { currencyCodes, currencyName } from '@/helpers/regions';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { LANGUAGES, LOCALE_TAGS } from '@/locales';
import type { Preferences } from '@/services/profile.service';
import { usePreferences } from '@/store/preferences';
import { GridTile, TileGroup, type GridTileProps } from './TileGroup';

interface SettingProps<Value extends string> extends Pick<GridTileProps, 'label' | 'icon'> {
  selected: Value;
  values: readonly Value[];
  describe(value: Value): Omit<Choice, 'value'>;
  onChoose(value: Value): unknown;
}

function Setting<Value extends string>({
  label,
  icon,
  selected,
  values,
  describe,
  onChoose,
}: SettingProps<Value>): ReactNode {
  const open = (): void =>
    offerChoices({ title: label, selected, onChoose, choices: values.map((value) => ({ value, ...describe(value) })) });
  return <GridTile tint="violet" label={label} icon={icon} value={describe(selected).label} onPress={open} />;
}

export function SettingTiles(): ReactNode {
  const t = useWords();
  const { profile } = useServices();
  const current = usePreferences();
  const save = (change: Partial<Preferences>): Promise<void> => attempt(() => profile.save(change));

  return (
    <TileGroup title={t('settings.title')}>
      <Setting
        label={t('settings.theme')}
        icon="contrast-outline"
        selected={current.theme}
        values={THEMES}
        describe={(theme) => ({ label: t(`settings.themes.${theme}`) })}
        onChoose={(theme) => usePreferences.setState({ theme })}
      />
      <Setting
        label={t('settings.language')}
        icon="language-outline"
        selected={current.locale}
        values={LOCALE_TAGS}
        describe={(locale) => ({ label: LANGUAGES[locale].name })}
        onChoose={(locale) => save({ locale })}
      />
      <Setting
        label={t('settings.unit')}
        icon="scale-outline"
        selected={current.defaultUnit}
        values={UNITS}
        describe={(unit) => ({ label: t(`settings.units.${unit}`) })}
        onChoose={(defaultUnit) => save({ defaultUnit })}
      />
      <Setting
        label={t('formula.oxidant')}
        icon="beaker-outline"
        selected={current.oxidantScale}
        values={OXIDANT_SCALES}
        describe={(scale) => ({ label: t(`settings.scales.${scale}`), hint: t(`settings.scaleExamples.${scale}`) })}
        onChoose={(oxidantScale) => save({ oxidantScale })}
      />
      <Setting
        label={t('settings.currency')}
        icon="cash-outline"
        selected={current.currency}
        values={currencyCodes()}
        describe={(code) => ({ label: code, hint: currencyName(code, current.locale) })}
        onChoose={(currency) => save({ currency })}
      />
      <Setting
        label={t('allergy.setting')}
        icon="medkit-outline"
        selected={String(current.allergyTestMonths)}
        values={ALLERGY_TEST.monthChoices.map(String)}
        describe={(months) => ({
          label: t(months === '1' ? 'allergy.monthly' : 'allergy.every', { count: Number(months) }),
        })}
        onChoose={(months) => save({ allergyTestMonths: Number(months) })}
      />
      <LockTile />
    </TileGroup>
  );
}
