import {foreignTownIn, type Address, type Coordinates} from '@heemfolio/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddressSearch, useNearbyAddresses} from '../../hooks/useAddressLookup';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormat} from '../../hooks/useFormat';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {Text} from '../ui/Text';
import {SuggestionRow} from './SuggestionRow';

/** What fits above a keyboard; fewer when a town abroad has to be seen below them. */
const SHOWN = {alone: 5, beforeForeignTown: 3};

interface SuggestionListProps {
  addresses: Address[] | undefined;
  hasFailed: boolean;
  /** Shown above a non-empty list. */
  prompt: string;
  onChoose(address: Address): void;
  /** Comes last. */
  children?: ReactNode;
}

function SuggestionList({addresses, hasFailed, prompt, onChoose, children}: SuggestionListProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const state = addresses ? 'none' : hasFailed ? 'failed' : 'searching';
  const notice = addresses?.length ? undefined : t(`property.suggestions.${state}`);
  useAnnouncement(notice ?? prompt);

  return (
    <Card rows>
      {!notice && (
        <Text variant="label" color="teal" className="pt-2">
          {prompt}
        </Text>
      )}
      <Divided>
        {addresses?.map(address => (
          <SuggestionRow
            key={`${address.addressLine} ${format.town(address)}`}
            icon="map-marker-outline"
            title={address.addressLine || address.locality}
            subtitle={address.postcode && format.town(address)}
            onPress={() => onChoose(address)}
          />
        ))}
        {notice && (
          <Text role="status" className="py-3">
            {notice}
          </Text>
        )}
        {children}
      </Divided>
    </Card>
  );
}

type Choosing = Pick<SuggestionListProps, 'onChoose'>;

export function NearbySuggestions({position, onChoose}: Choosing & {position: Coordinates}) {
  const {t} = useTranslation();
  const {data, isError} = useNearbyAddresses(position);
  return (
    <SuggestionList
      addresses={data}
      hasFailed={isError}
      prompt={t('property.suggestions.nearby')}
      onChoose={onChoose}
    />
  );
}

interface SearchSuggestionsProps extends Choosing {
  text: string;
  onChooseAbroad(town: string): void;
}

export function SearchSuggestions({text, onChoose, onChooseAbroad}: SearchSuggestionsProps) {
  const {t} = useTranslation();
  const {data, isError} = useAddressSearch(text);
  const foreign = foreignTownIn(text);
  const addresses = data?.slice(0, foreign ? SHOWN.beforeForeignTown : SHOWN.alone);
  return (
    <SuggestionList
      addresses={addresses}
      hasFailed={isError}
      prompt={t('property.suggestions.found')}
      onChoose={onChoose}>
      {foreign && (
        <SuggestionRow
          icon="earth"
          title={foreign.name}
          subtitle={t(`property.country.${foreign.country}`)}
          onPress={() => onChooseAbroad(foreign.name)}
        />
      )}
    </SuggestionList>
  );
}
