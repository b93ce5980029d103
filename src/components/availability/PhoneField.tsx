import {parsePhone, typedPhoneOf, type TypedPhone} from '@heemfolio/contract';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {callingCountries} from '../../utils/callingCountries';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {TextField} from '../ui/TextField';
import {Touchable} from '../ui/Touchable';
import {CountrySheet} from './CountrySheet';

const LONGEST_TYPED_NUMBER = 30;

interface PhoneFieldProps {
  label: string;
  value: TypedPhone;
  error?: string;
  autoComplete?: 'tel' | 'off';
  onChange(phone: TypedPhone): void;
  onBlur?(): void;
}

/** Says back which number and country it understood, since a foreign number can pass for a local one. */
export function PhoneField({value, onChange, ...field}: PhoneFieldProps) {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const [isChoosing, setChoosing] = useState(false);
  const countries = useMemo(() => callingCountries(i18n.language), [i18n.language]);
  const understood = parsePhone(value);
  const code = understood?.country ?? value.country;
  const country = countries.find(each => each.code === code);
  const dialling = `${code} ${country?.prefix ?? ''}`;

  function chooseCountry(chosen: string) {
    // A prefix left in the text would overrule the choice.
    onChange({
      country: chosen,
      number: understood ? typedPhoneOf(understood.e164).number : value.number,
    });
    setChoosing(false);
  }

  return (
    <>
      <TextField
        autoComplete="tel"
        {...field}
        keyboardType="phone-pad"
        maxLength={LONGEST_TYPED_NUMBER}
        value={value.number}
        onChangeText={number => onChange({...value, number})}
        hint={understood ? format.facts(format.phone(understood.e164), country?.name) : undefined}
        leading={
          <Touchable
            aria-label={t('availability.country.change', {country: dialling})}
            onPress={() => setChoosing(true)}
            className="min-h-[44px] flex-row items-center rounded-full pl-3">
            <Text variant="lead">{isLargeText ? code : dialling}</Text>
            <Icon name="menu-down" />
          </Touchable>
        }
      />
      {isChoosing && (
        <CountrySheet
          countries={countries}
          chosenCode={code}
          onChoose={chooseCountry}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
