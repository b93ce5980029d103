import {
  LIMITS,
  findLocality,
  findLocalitiesByPrefix,
  metresBetween,
  nearestLocality,
  type Coordinates,
} from '@heemfolio/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlacement} from '../../hooks/useAddressLookup';
import type {PropertyFormProps} from '../../hooks/usePropertyForm';
import {coordinatesOf, searching, typingLocality} from '../../utils/addressForm';
import {isAbroad} from '../../utils/propertyForm';
import {Banner} from '../ui/Banner';
import {TextButton} from '../ui/TextButton';
import {TextField} from '../ui/TextField';
import {FieldRow} from './FieldRow';
import {LocalityChips} from './LocalityChips';
import {NearestTown} from './NearestTown';

const POSTCODE_LENGTH = 10;

export function TypedAddress({form: {values, change, textField}}: PropertyFormProps) {
  const {t} = useTranslation();
  const {addressLine, postcode, locality, position} = values;
  const {place, isPlacing} = usePlacement(values);
  const [isTypingLocality, setTypingLocality] = useState(false);

  const placeAt = (found: Coordinates) => change({position: coordinatesOf(found)});
  const adopt = useEffectEvent(placeAt);
  useEffect(() => {
    if (place && (!position || metresBetween(position, place) > 0)) {
      adopt(place);
    }
  }, [place, position]);

  const isUnplaced = position === null && locality.trim() !== '' && !isAbroad(values);
  const completions = findLocality(locality) ? [] : findLocalitiesByPrefix(locality);
  const mayStillMatch = isPlacing || (isTypingLocality && completions.length > 0);
  const isPlacedByOwner = position && !place && !isPlacing && !findLocality(locality);
  const localityField = textField('locality');

  return (
    <>
      <TextField
        {...textField('addressLine')}
        label={t('property.addressLine')}
        autoComplete="street-address"
        autoCorrect={false}
        maxLength={LIMITS.addressLength}
      />
      <FieldRow>
        <TextField
          {...textField('postcode')}
          label={t('property.postcode')}
          autoComplete="postal-code"
          inputMode="numeric"
          maxLength={POSTCODE_LENGTH}
        />
        <TextField
          {...localityField}
          label={t('property.locality')}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          onChangeText={text => {
            localityField.onChangeText(text);
            change(typingLocality(text));
          }}
          onFocus={() => setTypingLocality(true)}
          onBlur={() => {
            setTypingLocality(false);
            localityField.onBlur();
          }}
        />
      </FieldRow>
      <LocalityChips localities={completions} onChoose={({name}) => change(typingLocality(name))} />
      {isUnplaced && !mayStillMatch && <NearestTown onPlace={placeAt} />}
      {isPlacedByOwner && (
        <Banner
          tone="success"
          message={t('property.nearest.placed', {town: nearestLocality(position).name})}
          action={{label: t('property.nearest.change'), onPress: () => change({position: null})}}
        />
      )}
      <TextButton
        label={t('property.searchInstead')}
        className="-my-1.5 self-start px-1"
        onPress={() => change(searching(`${addressLine} ${postcode} ${locality}`.trim()))}
      />
    </>
  );
}
