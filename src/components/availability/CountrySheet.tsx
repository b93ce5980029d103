import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {searchCountries, type CallingCountry} from '../../utils/callingCountries';
import {Divided} from '../ui/Divided';
import {RadioRow} from '../ui/RadioRow';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {TextField} from '../ui/TextField';

/** Enough for every country that shares +1. */
const MAX_RESULT_COUNT = 25;

interface CountrySearchProps {
  countries: CallingCountry[];
  chosenCode: string;
  onChoose(code: string): void;
}

function CountrySearch({countries, chosenCode, onChoose}: CountrySearchProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchCountries(countries, query).slice(0, MAX_RESULT_COUNT);
  const title = t('availability.country.title');
  return (
    <>
      <TextField
        hideLabel
        icon="magnify"
        label={t('availability.country.search')}
        placeholder={t('availability.country.search')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {/* The least height keeps the sheet still while the list shrinks. */}
      <View role="radiogroup" aria-label={title} className="min-h-[320px]">
        <Divided>
          {matches.map(({code, name, prefix}) => (
            <RadioRow
              key={code}
              label={name}
              detail={prefix}
              selected={code === chosenCode}
              onPress={() => onChoose(code)}
            />
          ))}
        </Divided>
        {matches.length === 0 && (
          <Text className="p-4 text-center">{t('availability.country.none')}</Text>
        )}
      </View>
    </>
  );
}

export function CountrySheet({onClose, ...search}: CountrySearchProps & {onClose(): void}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('availability.country.title')} onClose={onClose}>
      <CountrySearch {...search} />
    </Sheet>
  );
}
