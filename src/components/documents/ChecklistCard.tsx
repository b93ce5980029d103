import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useFormat} from '../../hooks/useFormat';
import {documentIcons} from '../../theme/icons';
import type {DraftDocument} from '../../types/draft.types';
import type {LocalPdf} from '../../types/media.types';
import type {ChecklistEntry} from '../../utils/documentChecklist';
import {totalBytes} from '../../utils/draftMedia';
import {Button} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {FoldingCard} from '../wizard/FoldingCard';

interface ChecklistCardProps {
  entry: ChecklistEntry;
  isOpen: boolean;
  canAdd: boolean;
  onToggle(): void;
  onAdd(source: 'scan' | 'import' | 'any'): void;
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
  const topic = kind.otherKind ?? kind.docType;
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

  function action(label: string) {
    return {
      label,
      spokenLabel: `${label}, ${name}`,
      size: 'small',
      variant: 'secondary',
      className: 'grow',
    } as const;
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
        return (
          pdf && (
            <View key={id} className="flex-row items-center rounded-row bg-page pr-1">
              <Touchable
                aria-label={t('wizard.openNamed', numbered)}
                onPress={() => onView(pdf)}
                className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-3">
                <Icon name="file-eye-outline" />
                <Text variant="label" color="navy" className="flex-1 underline">
                  {sizeOf([pdf])}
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
        <Button
          {...action(t('documents.addMore'))}
          icon="plus"
          disabled={!canAdd}
          onPress={() => onAdd('any')}
        />
      ) : (
        <>
          {topic !== 'other' && <Text>{t(`documents.where.${topic}`)}</Text>}
          <View className="flex-row flex-wrap gap-1.5">
            <Button
              {...action(t('documents.source.scan.short'))}
              variant="primary"
              icon="line-scan"
              onPress={() => onAdd('scan')}
            />
            <Button {...action(t('documents.import'))} onPress={() => onAdd('import')} />
            {!promised && <Button {...action(t('documents.sendLater'))} onPress={onLater} />}
            {promised?.title ? (
              <Button {...action(t('common.remove'))} onPress={() => onRemove(promised)} />
            ) : null}
          </View>
        </>
      )}
    </FoldingCard>
  );
}
