import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChecklistCard} from '../../components/documents/ChecklistCard';
import {PdfIntakeSheets} from '../../components/documents/PdfIntakeSheets';
import {Button} from '../../components/ui/Button';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {Text} from '../../components/ui/Text';
import {NameSheet} from '../../components/wizard/NameSheet';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useDraftActions} from '../../hooks/useDraftActions';
import {useDraftDocuments} from '../../hooks/useDraftDocuments';
import {usePdfIntake} from '../../hooks/usePdfIntake';
import type {ScreenProps} from '../../navigation/types';
import type {DraftDocument} from '../../types/draft.types';
import type {LocalPdf} from '../../types/media.types';
import {
  isMissing,
  kindKey,
  type ChecklistEntry,
  type DocumentKind,
} from '../../utils/documentChecklist';
import {spareBytesOf} from '../../utils/draftMedia';

function firstUntouched(entries: ChecklistEntry[]): string | undefined {
  return entries.find(entry => entry.documents.length === 0)?.key;
}

export function DocumentsStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Wizard'>['navigation']>();
  const nameOf = useDocumentName();
  const drafts = useDraftActions();
  const intake = usePdfIntake();
  const {checklist, placesLeft, add, remove} = useDraftDocuments(draftId);
  const [openKey, setOpenKey] = useState(() => firstUntouched(checklist));
  const [isNaming, setNaming] = useState(false);
  const [leaving, setLeaving] = useState<DraftDocument | null>(null);

  const placesFor = (entry: ChecklistEntry) => placesLeft + Number(isMissing(entry));

  /** Settling an entry opens the next one, which leads the owner down the list. */
  function settle(entry: ChecklistEntry, pdf: LocalPdf | null) {
    add(entry.kind, pdf);
    if (isMissing(entry)) {
      setOpenKey(firstUntouched(checklist.slice(checklist.indexOf(entry) + 1)));
    }
  }

  function addEntry(title: string) {
    const kind: DocumentKind = {docType: 'other', otherKind: null, title};
    if (checklist.every(entry => entry.key !== kindKey(kind))) {
      add(kind, null);
    }
    setOpenKey(kindKey(kind));
    setNaming(false);
  }

  return (
    <WizardFrame frame={frame} title={t('documents.title')}>
      <Text className="-mt-1.5">{t('documents.intro')}</Text>
      {checklist.map(entry => (
        <ChecklistCard
          key={entry.key}
          entry={entry}
          isOpen={entry.key === openKey}
          canAdd={placesFor(entry) > 0}
          onToggle={() => setOpenKey(entry.key === openKey ? undefined : entry.key)}
          onAdd={source =>
            intake.start(source, {
              title: nameOf(entry.kind),
              folder: drafts.folderOf(draftId),
              most: placesFor(entry),
              spareBytes: spareBytesOf(drafts.read(draftId)),
              onPdf: pdf => settle(entry, pdf),
            })
          }
          onLater={() => settle(entry, null)}
          onView={({path}) =>
            navigation.navigate('Pdf', {title: nameOf(entry.kind), source: {kind: 'local', path}})
          }
          onRemove={document => (document.pdf ? setLeaving(document) : remove(document))}
        />
      ))}
      {placesLeft > 0 && (
        <Button
          label={t('documents.another')}
          icon="plus"
          variant="outline"
          size="small"
          className="border-dashed"
          onPress={() => setNaming(true)}
        />
      )}
      <PdfIntakeSheets intake={intake} />
      {isNaming && (
        <NameSheet
          title={t('documents.another')}
          label={t('documents.anotherName')}
          hint={t('documents.anotherHint')}
          onSave={addEntry}
          onClose={() => setNaming(false)}
        />
      )}
      {leaving && (
        <ConfirmSheet
          destructive
          title={t('documents.remove.title')}
          message={t('documents.remove.message')}
          confirmLabel={t('common.remove')}
          onClose={() => setLeaving(null)}
          onConfirm={() => {
            remove(leaving);
            setLeaving(null);
          }}
        />
      )}
    </WizardFrame>
  );
}
