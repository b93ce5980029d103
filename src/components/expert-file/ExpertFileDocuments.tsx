import {isAllowed, type ExpertFile, type FileDocument} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocumentName} from '../../hooks/useDocumentName';
import type {ExpertActions} from '../../hooks/useExpertActions';
import {useFormat} from '../../hooks/useFormat';
import {listAddableKinds} from '../../utils/documentChecklist';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {ListRow} from '../ui/ListRow';
import {Sheet} from '../ui/Sheet';
import {TextButton} from '../ui/TextButton';
import {OwnerRequestForm} from './OwnerRequestForm';

const STANDINGS = {
  accepted: {icon: 'check', tone: 'success'},
  rejected: {icon: 'close', tone: 'error'},
  toCheck: {icon: 'file-eye-outline', tone: 'info'},
  requested: {icon: 'file-send-outline', tone: 'waiting'},
  later: {icon: 'clock-outline', tone: 'waiting'},
} as const;

function standingOf({verdict, state}: FileDocument): keyof typeof STANDINGS {
  const awaited = state === 'requested' ? 'requested' : 'later';
  return verdict ?? (state === 'uploaded' ? 'toCheck' : awaited);
}

interface ExpertFileDocumentsProps {
  file: ExpertFile;
  actions: ExpertActions;
  onOpen(documentId: string): void;
}

export function ExpertFileDocuments({file, actions, onOpen}: ExpertFileDocumentsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const nameOf = useDocumentName();
  const [isRequesting, setRequesting] = useState(false);
  const kinds = listAddableKinds(file.property?.type);

  function describe(document: FileDocument): string {
    const {state, pages, rejectionReason, note} = document;
    const isHere = state === 'uploaded';
    return format.facts(
      isHere && pages > 0 && t('terms.pages', {count: pages}),
      t(`expert.documents.standing.${standingOf(document)}`),
      rejectionReason && t(`terms.rejection.${rejectionReason}`),
      note,
    );
  }

  return (
    <Card
      rows
      title={t('expert.documents.title')}
      action={
        isAllowed('requestDocument', 'expert', file.status) && (
          <TextButton
            label={t('expert.documents.request')}
            spokenLabel={t('expert.action.requestDocument')}
            onPress={() => setRequesting(true)}
          />
        )
      }>
      <Divided>
        {file.documents.map(document => (
          <ListRow
            key={document.id}
            {...STANDINGS[standingOf(document)]}
            title={nameOf(document)}
            subtitle={describe(document)}
            onPress={document.mediaRef ? () => onOpen(document.id) : undefined}
          />
        ))}
      </Divided>
      {isRequesting && (
        <Sheet title={t('expert.action.requestDocument')} onClose={() => setRequesting(false)}>
          <OwnerRequestForm
            choiceLabel={t('expert.documents.which')}
            options={kinds.map(value => ({value, label: nameOf(value)}))}
            busy={actions.isBusy}
            onSend={async ({docType, otherKind}, note) =>
              (await actions.requestDocument({docType, otherKind, note})) && setRequesting(false)
            }
          />
        </Sheet>
      )}
    </Card>
  );
}
