import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChecklistCard} from '../../components/documents/ChecklistCard';
import {PdfIntakeSheets} from '../../components/documents/PdfIntakeSheets';
import {Button} from '../../components/ui/Button';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {NameSheet} from '../../components/wizard/NameSheet';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useDocumentIntake} from '../../hooks/useDocumentIntake';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useDraftActions} from '../../hooks/useDraftActions';
import {useDraftDocuments} from '../../hooks/useDraftDocuments';
import {useDraftSection} from '../../hooks/useDraftSection';
import {useScrollTarget} from '../../hooks/useScrollTarget';
import type {ScreenProps} from '../../navigation/types';
import type {DraftDocument, ScanTarget} from '../../types/draft.types';
import type {LocalPdf} from '../../types/media.types';
import {
  isMissing,
  kindKey,
  type ChecklistEntry,
  type DocumentKind,
} from '../../utils/documentChecklist';
import {spareBytesOf} from '../../utils/draftMedia';

/** Keeps the card above the open one visible, since it confirms what was just added. */
const COLLAPSED_CARD_HEIGHT = 100;
/** Enough to fill a screen; the other cards are rendered after the first frame. */
const INITIAL_CARD_COUNT = 9;

function firstUntouched(entries: ChecklistEntry[]): string | undefined {
  return entries.find(entry => entry.documents.length === 0)?.key;
}

export function DocumentsStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Wizard'>['navigation']>();
  const nameOf = useDocumentName();
  const drafts = useDraftActions();
  const {checklist, remainingCount, add, remove} = useDraftDocuments(draftId);
  const {intake, startIntake} = useDocumentIntake(useDraftSection(draftId, 'scan'), createRequest);
  const [openKey, setOpenKey] = useState(() => firstUntouched(checklist));
  const [advanceCount, setAdvanceCount] = useState(0);
  const {scrollRef, targetRef, scrollToTarget} = useScrollTarget(COLLAPSED_CARD_HEIGHT);
  const renderedCardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT);
  const [isNaming, setNaming] = useState(false);
  const [documentToRemove, setDocumentToRemove] = useState<DraftDocument | null>(null);

  const getCapacity = (entry: ChecklistEntry) => remainingCount + Number(isMissing(entry));

  /** Completing an entry opens the next one, which leads the owner down the list. */
  function completeEntry(entry: ChecklistEntry, pdf: LocalPdf | null) {
    add(entry.kind, pdf);
    if (isMissing(entry)) {
      setOpenKey(firstUntouched(checklist.slice(checklist.indexOf(entry) + 1)));
      setAdvanceCount(count => count + 1);
    }
  }

  // Collapsing a tall card would otherwise move the title of the next one out of the viewport.
  const scrollToOpenCard = useEffectEvent(scrollToTarget);
  useEffect(() => {
    if (advanceCount > 0) {
      scrollToOpenCard();
    }
  }, [advanceCount]);

  function createRequest({kind}: ScanTarget) {
    // A change of property type may have removed a resumed scan's entry; its PDF adds it back.
    const key = kindKey(kind);
    const entry = checklist.find(each => each.key === key) ?? {key, kind, documents: []};
    return {
      folder: drafts.folderOf(draftId),
      most: getCapacity(entry),
      spareBytes: spareBytesOf(drafts.read(draftId)),
      onPdf: (pdf: LocalPdf) => completeEntry(entry, pdf),
    };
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
    <WizardFrame
      frame={frame}
      title={t('documents.title')}
      intro={t('documents.intro')}
      scrollRef={scrollRef}>
      {checklist.slice(0, renderedCardCount).map(entry => (
        <View key={entry.key} ref={entry.key === openKey ? targetRef : null} collapsable={false}>
          <ChecklistCard
            entry={entry}
            isOpen={entry.key === openKey}
            canAdd={getCapacity(entry) > 0}
            onToggle={() => setOpenKey(entry.key === openKey ? undefined : entry.key)}
            onAdd={source => startIntake({kind: entry.kind}, source)}
            onLater={() => completeEntry(entry, null)}
            onView={({path}) =>
              navigation.navigate('Pdf', {title: nameOf(entry.kind), source: {kind: 'local', path}})
            }
            onRemove={document => (document.pdf ? setDocumentToRemove(document) : remove(document))}
          />
        </View>
      ))}
      {remainingCount > 0 && (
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
      {documentToRemove && (
        <ConfirmSheet
          destructive
          title={t('documents.remove.title')}
          message={t('documents.remove.message')}
          confirmLabel={t('common.remove')}
          onClose={() => setDocumentToRemove(null)}
          onConfirm={() => {
            remove(documentToRemove);
            setDocumentToRemove(null);
          }}
        />
      )}
    </WizardFrame>
  );
}
