import type {FileDocument} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDocumentName} from '../../hooks/useDocumentName';
import {documentIcons} from '../../theme/icons';
import {DocumentOrigin} from '../documents/DocumentOrigin';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {ListRow} from '../ui/ListRow';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';

interface MissingDocumentsProps {
  documents: FileDocument[];
  onAdd(document: FileDocument): void;
}

export function MissingDocuments({documents, onAdd}: MissingDocumentsProps) {
  const {t} = useTranslation();
  const documentName = useDocumentName();
  const action = t('owner.documents.addNow');
  const [isOriginSheetOpen, setOriginSheetOpen] = useState(false);
  const requestedFirst = [
    ...documents.filter(({state}) => state === 'requested'),
    ...documents.filter(({state}) => state !== 'requested'),
  ];
  const standardDocuments = documents.filter(
    ({docType, otherKind}) => docType !== 'other' || otherKind,
  );

  function whyMissing({state, rejectionReason}: FileDocument): string {
    if (rejectionReason) {
      return t('owner.documents.rejected', {reason: t(`terms.rejection.${rejectionReason}`)});
    }
    return t(state === 'requested' ? 'owner.documents.requested' : 'owner.documents.later');
  }

  return (
    <Card rows title={t('owner.documents.title')}>
      <Divided>
        {requestedFirst.map(document => (
          <View key={document.id}>
            <ListRow
              icon={documentIcons[document.docType]}
              tone={document.rejectionReason ? 'error' : 'waiting'}
              title={documentName(document)}
              subtitle={whyMissing(document)}
              actions={
                <Button
                  size="small"
                  variant={document.state === 'requested' ? 'primary' : 'secondary'}
                  label={action}
                  spokenLabel={t('sending.actionOn', {action, name: documentName(document)})}
                  onPress={() => onAdd(document)}
                />
              }
            />
            {document.note ? (
              <View className="mb-3 rounded-thumb bg-gold-wash px-3.5 py-2.5">
                <Text selectable>{document.note}</Text>
              </View>
            ) : null}
          </View>
        ))}
      </Divided>
      {standardDocuments.length > 0 && (
        <TextButton
          label={t('owner.documents.whereToGet')}
          className="self-start"
          onPress={() => setOriginSheetOpen(true)}
        />
      )}
      {isOriginSheetOpen && (
        <Sheet title={t('owner.documents.whereToGet')} onClose={() => setOriginSheetOpen(false)}>
          {standardDocuments.map(document => (
            <View key={document.id}>
              <Text variant="strong">{documentName(document)}</Text>
              <DocumentOrigin kind={document} />
            </View>
          ))}
        </Sheet>
      )}
    </Card>
  );
}
