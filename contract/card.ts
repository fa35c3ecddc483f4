import { z } from "zod";
import { languageSchema } from "./languages";

/** The largest picture that `POST /ai/card` takes. The app's uploads are far smaller. */
export const MAX_CARD_BYTES = 8 * 1024 * 1024;
export const MAX_CARD_PIXELS = 50_000_000;

/** The reader gains nothing from a longer side, so the app resizes uploads to it. */
export const CARD_UPLOAD_SIDE = 2000;

/** The query of `POST /ai/card`. The body is the picture itself, as `image/jpeg`. */
export const cardQuerySchema = z.object({ locale: languageSchema.optional() });

/** What was not found on the card is empty. */
export const cardFieldsSchema = z.object({
	name: z.string().max(200),
	company: z.string().max(200),
	title: z.string().max(200),
	phones: z.array(z.string().max(60)).max(10),
	emails: z.array(z.string().max(254)).max(10),
	address: z.string().max(500),
});
export type CardFields = z.infer<typeof cardFieldsSchema>;

/** The reply of `POST /ai/card`. */
export const cardReplySchema = z.object({ fields: cardFieldsSchema });
