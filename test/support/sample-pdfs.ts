import { PDFDocument, type PDFFont, PDFHexString, type PDFPage, rgb, StandardFonts } from 'pdf-lib';

import { createSeededRandom } from '../../dev/seeded-random';

/** A0 portrait, in points. */
const sheetSize = { width: 2384, height: 3370 };
/** The length of one black and one white stripe of the pattern at the center of the first page. */
const stripePeriodPoints = 2;

const sheetMargin = 90;
const titleHeight = 260;
const blockPitch = 157;
const streetWidth = 27;
const inkColor = rgb(0.06, 0.09, 0.16);
const buildingColors = [
  rgb(0.8, 0.83, 0.87),
  rgb(0.8, 0.83, 0.87),
  rgb(0.99, 0.73, 0.45),
  rgb(0.86, 0.3, 0.27),
];

function drawBlocks(page: PDFPage, font: PDFFont, seed: number): void {
  const getRandom = createSeededRandom(seed);
  const size = (blockPitch - streetWidth) / 2 - 3;
  let buildingNumber = 0;
  for (
    let y = sheetMargin + streetWidth;
    y < sheetSize.height - titleHeight - 2 * sheetMargin;
    y += blockPitch
  ) {
    for (
      let x = sheetMargin + streetWidth;
      x < sheetSize.width - 2 * sheetMargin;
      x += blockPitch
    ) {
      for (const cornerIndex of [0, 1, 2, 3]) {
        const corner = {
          x: x + (cornerIndex % 2) * (size + 6),
          y: y + (cornerIndex >> 1) * (size + 6),
        };
        const color = buildingColors[Math.floor(getRandom() ** 3 * buildingColors.length)];
        page.drawRectangle({ ...corner, width: size, height: size, color });
        buildingNumber += 1;
        page.drawText(`B-${buildingNumber}`, { x: corner.x + 4, y: corner.y + 4, size: 6, font });
      }
    }
  }
}

/** Stripes too fine for a bitmap of the whole sheet: they show only when drawn at the zoom. */
function drawStripes(page: PDFPage): void {
  const corner = { x: sheetSize.width / 2 - 12, y: sheetSize.height / 2 - 12 };
  page.drawRectangle({ ...corner, width: 24, height: 24, color: rgb(1, 1, 1) });
  for (let offset = 0; offset < 24; offset += stripePeriodPoints) {
    const stripe = { x: corner.x + offset, y: corner.y, width: stripePeriodPoints / 2, height: 24 };
    page.drawRectangle({ ...stripe, color: rgb(0, 0, 0) });
  }
}

async function createSectorMapDocument(): Promise<PDFDocument> {
  const pdfDocument = await PDFDocument.create();
  const font = await pdfDocument.embedFont(StandardFonts.HelveticaBold);
  ['Sector B damage map', 'Sector C damage map'].forEach((title, pageIndex) => {
    const page = pdfDocument.addPage([sheetSize.width, sheetSize.height]);
    page.drawText(title, {
      x: sheetMargin + streetWidth,
      y: sheetSize.height - titleHeight,
      size: 130,
      font,
      color: inkColor,
    });
    drawBlocks(page, font, pageIndex);
    if (pageIndex === 0) drawStripes(page);
  });
  return pdfDocument;
}

/** Two A0 sheets with 6-point labels, in a font that the file does not embed. */
export async function createSectorMapPdf(): Promise<Uint8Array> {
  return (await createSectorMapDocument()).save();
}

/** The map with a script that runs on opening and a link over its whole first page. */
export async function createInteractivePdf(linkUrl: string): Promise<Uint8Array> {
  const pdfDocument = await createSectorMapDocument();
  const { context } = pdfDocument;
  pdfDocument.addJavaScript('greeting', 'app.alert("Hello");');
  const link = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [0, 0, sheetSize.width, sheetSize.height],
    A: { S: 'URI', URI: PDFHexString.of(Buffer.from(linkUrl).toString('hex')) },
  });
  pdfDocument.getPage(0).node.addAnnot(context.register(link));
  return pdfDocument.save();
}

/** Its encryption dictionary matches no empty password, so a reader has to ask for one. */
export async function createEncryptedPdf(): Promise<Uint8Array> {
  const pdfDocument = await PDFDocument.create();
  const { context } = pdfDocument;
  const digest = PDFHexString.of('ab'.repeat(32));
  pdfDocument.addPage();
  context.trailerInfo.ID = context.obj([digest, digest]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: digest, U: digest }),
  );
  return pdfDocument.save({ useObjectStreams: false });
}

export function createDamagedPdf(): Uint8Array {
  return Buffer.from(`%PDF-1.7\n${'truncated '.repeat(500)}`);
}
