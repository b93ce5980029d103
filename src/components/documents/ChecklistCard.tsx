import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useFormat} from '../../hooks/useFormat';
import type {IntakeSource} from '../../hooks/usePdfIntake';
import {documentIcons} from '../../theme/icons';
import type {DraftDocument} from '../../types/draft.types';
import type {LocalPdf} from '../../types/media.types';
import type {ChecklistEntry} from '../../utils/documentChecklist';
import {totalBytes} from '../../utils/draftMedia';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {CardButton} from '../wizard/CardButton';
import {FoldingCard} from '../wizard/FoldingCard';
import {DocumentOrigin} from './DocumentOrigin';

interface ChecklistCardProps {
  entry: ChecklistEntry;
  isOpen: boolean;
  canAdd: boolean;
  onToggle(): void;
  onAdd(source: IntakeSource): void;
  onLater(): void;
  onView(pdf: LocalPdf): void;
  onRemove(document: DraftDocument): void;
}

export function ChecklistCard({
  entry,
  isOpen,
  canAdd,
  onToggle,
  onAdd,
  onLater,
  onView,
  onRemove,
}: ChecklistCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {kind, documents} = entry;
  const name = useDocumentName()(kind);
  const pdfs = documents.flatMap(document => document.pdf ?? []);
  const promised = documents.find(document => !document.pdf);

  function sizeOf(some: LocalPdf[]): string {
    const pages = some.reduce((sum, pdf) => sum + pdf.pages, 0);
    return format.facts(
      some.length > 1
        ? t('terms.documents', {count: some.length})
        : pages > 0 && t('terms.pages', {count: pages}),
      format.bytes(totalBytes(some)),
    );
  }

  const missing = promised
    ? ({icon: 'clock-outline', tone: 'waiting', subtitle: t('documents.willSendLater')} as const)
    : {icon: documentIcons[kind.docType], subtitle: t('documents.notAddedYet')};
  const state =
    pdfs.length > 0 ? ({icon: 'check', tone: 'success', subtitle: sizeOf(pdfs)} as const) : missing;

  return (
    <FoldingCard {...state} title={name} isOpen={isOpen} onToggle={onToggle}>
      {documents.map((document, index) => {
        const {id, pdf} = document;
        const numbered = {name: pdfs.length > 1 ? `${name} ${index + 1}` : name};
        const viewLabel = format.facts(
          t('documents.view'),
          pdf && pdfs.length > 1 && sizeOf([pdf]),
        );
        return (
          pdf && (
            <View key={id} className="flex-row items-center rounded-row bg-page pr-1">
              <Touchable
                aria-label={`${viewLabel}, ${numbered.name}`}
                onPress={() => onView(pdf)}
                className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-3">
                <Icon name="file-eye-outline" />
                <Text variant="label" color="navy" className="flex-1 underline">
                  {viewLabel}
                </Text>
              </Touchable>
              <IconButton
                icon="trash-can-outline"
                tone="bare"
                label={t('wizard.removeNamed', numbered)}
                onPress={() => onRemove(document)}
              />
            </View>
          )
        );
      })}
      {pdfs.length > 0 ? (
        <CardButton
          label={t('documents.addMore')}
          cardTitle={name}
          icon="plus"
          disabled={!canAdd}
          onPress={() => onAdd('any')}
        />
      ) : (
        <>
          <DocumentOrigin kind={kind} />
          <View className="flex-row flex-wrap gap-1.5">
            <CardButton
              label={t('documents.source.scan.short')}
              cardTitle={name}
              variant="primary"
              icon="line-scan"
              onPress={() => onAdd('scan')}
            />
            <CardButton
              label={t('documents.import')}
              cardTitle={name}
              onPress={() => onAdd('import')}
            />
            {!promised && (
              <CardButton label={t('documents.sendLater')} cardTitle={name} onPress={onLater} />
            )}
            {promised?.title ? (
              <CardButton
                label={t('common.remove')}
                cardTitle={name}
                onPress={() => onRemove(promised)}
              />
            ) : null}
          </View>
        </>
      )}
    </FoldingCard>
  );
}
