import { and, desc, eq } from 'drizzle-orm';

import { type RepositoryContext, requireSignedInScope } from '@/db/records/context';
import { type PdfMap, pdfMaps } from '@/db/schema/pdf-maps';

/** The signed-in account's PDF maps. They never leave the phone. */
export interface PdfMapRepository {
  get(id: string): PdfMap | null;
  /** Newest first. */
  list(): PdfMap[];
  add(input: Pick<PdfMap, 'id' | 'sourceUrl' | 'title' | 'byteCount'>): PdfMap;
  update(id: string, changes: Partial<Pick<PdfMap, 'title' | 'pageCount'>>): void;
  /** Deletes the row and its file. */
  delete(id: string): void;
}

export function getPdfMapPath(id: string): string {
  return `pdf-maps/${id}.pdf`;
}

export function createPdfMapRepository(context: RepositoryContext): PdfMapRepository {
  const { database, files, getScope } = context;
  const { orm } = database;
  const matchAccount = () => eq(pdfMaps.accountId, getScope().accountId);
  const matchId = (id: string) => and(matchAccount(), eq(pdfMaps.id, id));

  return {
    get: (id) => orm.select().from(pdfMaps).where(matchId(id)).get() ?? null,
    list: () =>
      orm.select().from(pdfMaps).where(matchAccount()).orderBy(desc(pdfMaps.addedAt)).all(),
    add(input) {
      const { accountId } = requireSignedInScope(context);
      const pdfMap = { ...input, accountId, pageCount: null, addedAt: new Date().toISOString() };
      orm.insert(pdfMaps).values(pdfMap).run();
      return pdfMap;
    },
    update(id, changes) {
      orm.update(pdfMaps).set(changes).where(matchId(id)).run();
    },
    delete(id) {
      // The file goes first: on a full disk, that is what makes room for the database's write.
      files.deleteFile(getPdfMapPath(id));
      orm.delete(pdfMaps).where(matchId(id)).run();
    },
  };
}
