import { blankGray } from "@/core/decoding/gray";
import type { Picture } from "@/core/decoding/types";

export function canvasPicture(image: ImageBitmap): Picture {
	return {
		width: image.width,
		height: image.height,
		draw(box, scale, backdrop = "white") {
			const canvas = document.createElement("canvas");
			const width = Math.max(1, Math.round(box.width * scale));
			const height = Math.max(1, Math.round(box.height * scale));
			Object.assign(canvas, { width, height });
			const context = canvas.getContext("2d", { willReadFrequently: true });
			if (!context) throw new Error("The web view gave no canvas.");
			context.fillStyle = backdrop;
			context.fillRect(0, 0, width, height);
			context.imageSmoothingQuality = "high";
			context.scale(scale, scale);
			context.drawImage(image, -box.left, -box.top);
			const { data } = context.getImageData(0, 0, width, height);
			// iOS caps the memory of all canvases together, and frees one late unless it is emptied.
			canvas.width = 0;

			const gray = blankGray(width, height);
			for (let at = 0, byte = 0; byte < data.length; at++, byte += 4) {
				gray.data[at] =
					(306 * data[byte] +
						601 * data[byte + 1] +
						117 * data[byte + 2] +
						512) >>
					10;
			}
			return gray;
		},
	};
}
