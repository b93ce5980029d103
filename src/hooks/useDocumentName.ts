import type {FileDocument} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';

type Named = Pick<FileDocument, 'docType'> & Partial<Pick<FileDocument, 'otherKind' | 'title'>>;

export function useDocumentName(): (document: Named) => string {
  const {t} = useTranslation();
  return ({docType, otherKind, title}) =>
    title || (otherKind ? t(`terms.otherKind.${otherKind}`) : t(`terms.docType.${docType}`));
}
