// SCAFFOLD
export type PdfAdapter = object;
