import {LIMITS, type Coordinates} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useMyLocation} from '../../hooks/useAddressLookup';
import {useFaultText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import type {PropertyFormProps} from '../../hooks/usePropertyForm';
import {selectAddress, searching, typingByHand, type AddressChanges} from '../../utils/addressForm';
import {isAbroad} from '../../utils/propertyForm';
import {Button} from '../ui/Button';
import {IconButton} from '../ui/IconButton';
import {TextField} from '../ui/TextField';
import {NearbySuggestions, SearchSuggestions} from './AddressSuggestions';
import {LocationFailure} from './LocationFailure';

export function AddressSearch({form, onTyping}: PropertyFormProps & {onTyping(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const faultText = useFaultText();
  const {values, change} = form;
  const [here, setHere] = useState<Coordinates | null>(null);
  const location = useMyLocation(setHere);

  const text = values.addressSearch.trim();
  const isRefused = isAbroad(values);
  const isChosen = values.position !== null && !isRefused;

  function apply(changes: AddressChanges) {
    location.forget();
    setHere(null);
    change(changes);
  }

  function choose(changes: AddressChanges) {
    Keyboard.dismiss();
    apply(changes);
  }

  return (
    <>
      <TextField
        label={t('terms.field.address')}
        placeholder={t('property.addressExample')}
        icon={isChosen ? 'map-marker-check-outline' : 'map-marker-outline'}
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.searchLength}
        value={isChosen ? values.addressLine : values.addressSearch}
        onChangeText={typed => {
          apply(searching(typed));
          onTyping();
        }}
        hint={isChosen ? format.town(values) : undefined}
        error={isRefused ? faultText('outside_luxembourg') : undefined}
        trailing={
          text !== '' && (
            <IconButton
              icon="close"
              tone="bare"
              label={t('property.clear')}
              onPress={() => apply(searching(''))}
            />
          )
        }
      />
      {here && (
        <NearbySuggestions
          position={here}
          onChoose={address => choose(selectAddress(values, address))}
        />
      )}
      {!here && !isChosen && !isRefused && text !== '' && (
        <SearchSuggestions
          text={text}
          onChoose={address => choose(selectAddress(values, address))}
          onChooseAbroad={locality => choose({locality})}
        />
      )}
      <LocationFailure failure={location.failure} />
      {!isChosen && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="small"
            variant="outline"
            icon="crosshairs-gps"
            className="grow"
            label={t('property.useLocation')}
            busy={location.isLocating}
            onPress={location.locate}
          />
          <Button
            size="small"
            variant="outline"
            icon="pencil-outline"
            className="grow"
            label={t('property.typeByHand')}
            onPress={() => change(typingByHand(values))}
          />
        </View>
      )}
    </>
  );
}
