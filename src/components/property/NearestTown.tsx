import {LIMITS, findLocalitiesByPrefix, type Coordinates} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMyLocation} from '../../hooks/useAddressLookup';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';
import {TextField} from '../ui/TextField';
import {LocalityChips} from './LocalityChips';
import {LocationFailure} from './LocationFailure';

/** For a village that neither the app nor the server could place. */
export function NearestTown({onPlace}: {onPlace(position: Coordinates): void}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const location = useMyLocation(onPlace);
  const towns = findLocalitiesByPrefix(text);

  return (
    <Card title={t('property.nearest.title')}>
      <Text>{t('property.nearest.why')}</Text>
      <TextField
        label={t('property.nearest.label')}
        icon="magnify"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        value={text}
        onChangeText={setText}
        hint={text.trim() && towns.length === 0 ? t('property.nearest.none') : undefined}
      />
      <LocalityChips localities={towns} onChoose={onPlace} />
      <LocationFailure failure={location.failure} />
      <Button
        size="small"
        variant="outline"
        icon="crosshairs-gps"
        label={t('property.nearest.here')}
        busy={location.isLocating}
        onPress={location.locate}
      />
    </Card>
  );
}
