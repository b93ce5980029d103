import type {FileDocument} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useFormat} from '../../hooks/useFormat';
import {documentIcons} from '../../theme/icons';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {ListRow} from '../ui/ListRow';

interface SentDocumentsProps {
  documents: FileDocument[];
  onOpen(mediaRef: string, name: string): void;
}

export function SentDocuments({documents, onOpen}: SentDocumentsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const documentName = useDocumentName();

  const rows = documents.flatMap(document => {
    const {id, state, mediaRef, pages, sizeBytes, verdict} = document;
    return state === 'uploaded' && mediaRef ? (
      <ListRow
        key={id}
        icon={documentIcons[document.docType]}
        tone="success"
        title={documentName(document)}
        subtitle={format.facts(
          t(verdict === 'accepted' ? 'owner.documents.accepted' : 'sending.state.uploaded'),
          pages > 0 && t('terms.pages', {count: pages}),
          format.bytes(sizeBytes),
        )}
        onPress={() => onOpen(mediaRef, documentName(document))}
      />
    ) : (
      []
    );
  });

  return rows.length > 0 ? (
    <Card rows title={t('owner.documents.sent')}>
      <Divided>{rows}</Divided>
    </Card>
  ) : null;
}
