import type {FileDocument} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDocumentName} from '../../hooks/useDocumentName';
import {documentIcons} from '../../theme/icons';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {ListRow} from '../ui/ListRow';
import {Text} from '../ui/Text';

interface MissingDocumentsProps {
  documents: FileDocument[];
  onAdd(document: FileDocument): void;
}

export function MissingDocuments({documents, onAdd}: MissingDocumentsProps) {
  const {t} = useTranslation();
  const documentName = useDocumentName();
  const action = t('owner.documents.addNow');

  function whyMissing({state, rejectionReason}: FileDocument): string {
    if (rejectionReason) {
      return t('owner.documents.rejected', {reason: t(`terms.rejection.${rejectionReason}`)});
    }
    return t(state === 'requested' ? 'owner.documents.requested' : 'owner.documents.later');
  }

  return (
    <Card rows title={t('owner.documents.title')}>
      <Divided>
        {documents.map(document => (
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
    </Card>
  );
}
