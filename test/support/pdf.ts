import { PDFDict, PDFDocument, PDFName } from "pdf-lib";
import sharp from "sharp";

/** Each sheet of a PDF: its size in points, and the JPEGs on it. */
export async function readPdf(bytes: Uint8Array) {
	const pdf = await PDFDocument.load(bytes);
	return pdf.getPages().map((page) => ({
		...page.getSize(),
		pictures: (
			page.node
				.Resources()
				.lookupMaybe(PDFName.of("XObject"), PDFDict)
				?.values() ?? []
		).map((reference) => pdf.context.lookup(reference).contents),
	}));
}

/** The sample lease's page numbers in a PDF, read from their red, green and blue stamps. */
export async function leasePagesIn(bytes: Uint8Array) {
	const numbers = [];
	for (const { pictures } of await readPdf(bytes)) {
		const data = await sharp(pictures[0]).raw().toBuffer();
		const counts = [0, 0, 0];
		for (let byte = 0; byte < data.length; byte += 3) {
			const mean = (data[byte] + data[byte + 1] + data[byte + 2]) / 3;
			for (const channel of [0, 1, 2])
				if (data[byte + channel] > mean + 40) counts[channel]++;
		}
		const most = Math.max(...counts);
		numbers.push(most > 500 ? counts.indexOf(most) + 1 : null);
	}
	return numbers;
}
