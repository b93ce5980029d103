import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDocumentName} from '../../hooks/useDocumentName';
import type {DocumentKind} from '../../utils/documentChecklist';
import {Text} from '../ui/Text';

/** Says who issues a document of this `kind`; renders nothing for a free-form one. */
export function DocumentOrigin({kind}: {kind: DocumentKind}) {
  const {t} = useTranslation();
  const name = useDocumentName()(kind);
  const topic = kind.otherKind ?? kind.docType;
  if (topic === 'other') {
    return null;
  }
  // Most of these documents are issued in French, whatever language the owner speaks.
  const frenchName = kind.otherKind
    ? t(`terms.otherKind.${kind.otherKind}`, {lng: 'fr'})
    : t(`terms.docType.${kind.docType}`, {lng: 'fr'});

  return (
    <View className="gap-1">
      <Text>{t(`documents.where.${topic}`)}</Text>
      {frenchName !== name && (
        <Text variant="caption">{t('documents.frenchName', {name: frenchName})}</Text>
      )}
    </View>
  );
}
