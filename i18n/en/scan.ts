export const scan = {
	hint: "Point at a QR code or barcode",
	zoom: "Zoom",
	batch: "Batch mode",
	batch_hint: "Scan one code after another",
	saved_one: "{{count, number}} code saved to History",
	saved_other: "{{count, number}} codes saved to History",
	reading: "Looking for codes…",
	found_one: "{{count, number}} code in this photo",
	found_other: "{{count, number}} codes in this photo",
	save_all: "Save all to History",
	another_photo: "Choose another photo",
	problems: {
		"no-code": {
			title: "No code found",
			message: "Try a sharper or closer photo that shows the whole code.",
		},
		"not-a-picture": {
			title: "This file can’t be opened",
			message: "It’s damaged, or it isn’t a picture.",
		},
		"too-large": {
			title: "This photo is too large",
			message:
				"The limit is {{megabytes, number}} MB and {{megapixels, number}} megapixels. Crop it around the code and try again.",
		},
		failed: {
			title: "This photo couldn’t be read",
			message:
				"The phone may be short of memory. Crop it around the code and try again.",
		},
	},
};
