import { DOC_KINDS, type DocKind } from '@/lib/files/file-types';

const TERMS: Record<DocKind, string[]> = {
  id_card: ['aadhaar', 'pan card', 'आधार'],
  passport: ['passport'],
  licence: ['licence', 'license'],
  bill: ['bill', 'invoice', 'rechnung', 'facture', 'बिल'],
  resume: ['resume', 'lebenslauf'],
};

export function findDocKind(foldedName: string): DocKind | null {
  return DOC_KINDS.find((docKind) => TERMS[docKind].some((term) => foldedName.includes(term))) ?? null;
}

export function extractPeriods(_foldedText: string): string | null {
  return null;
}
